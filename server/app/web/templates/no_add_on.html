{% extends "base.html" %}
{% from "parts.html" import message_card with context %}
{% block title %}Sync add-on needed{% endblock %}
{% block content %}
{% call message_card("lock-closed", "Sync add-on needed") %}
  <p>Your diary appears here once this account has the sync add-on.</p>
  <ol class="steps">
    <li>In the app, open <b>Settings&nbsp;›&nbsp;Sync</b>.</li>
    <li>Tap <b>Buy</b>, or <b>Restore purchase</b> if you already own it.</li>
    <li>Sign in there as <b>{{ account_email }}</b></li>
  </ol>
  <a class="button" href="/">Check again</a>
{% endcall %}
{% endblock %}
