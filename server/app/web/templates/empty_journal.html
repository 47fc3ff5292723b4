{% extends "base.html" %}
{% from "parts.html" import message_card with context %}
{% block title %}Journal{% endblock %}
{% block content %}
{% call message_card("book", "Nothing logged yet") %}
  <p>Log a food in the Crumbtrail app. It appears here as soon as your phone syncs.</p>
{% endcall %}
{% endblock %}
