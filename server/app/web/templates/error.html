{% extends "base.html" %}
{% from "parts.html" import message_card with context %}
{% set icon_name, heading = {
  404: ("compass", "Page not found"),
  503: ("cloud-offline", "Back in a moment"),
}.get(error.status_code, ("alert-circle", "That did not work")) %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
{% call message_card(icon_name, heading) %}
  <p>{{ error.message }}</p>
  {% if error.status_code >= 500 and request.method == "GET" %}
  <p>The diary on your phone is not affected.</p>
  <a class="button" href="">Try again</a>
  {% else %}
  <a class="button" href="/">Go to your journal</a>
  {% endif %}
{% endcall %}
{% endblock %}
