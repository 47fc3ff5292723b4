{% extends "base.html" %}
{% from "form_parts.html" import form_page, email_field with context %}
{% block title %}Reset your password{% endblock %}
{% block content %}
{% call form_page("Reset your password", "We will e-mail you a code. Your diary stays as it is.", action="/reset-password") %}
  {{ email_field() }}
  <button class="button">Send code</button>
  <div class="link-row">
    <a class="text-link" href="/reset-password/confirm">I have a code</a>
    <a class="text-link" href="/sign-in">Back to sign in</a>
  </div>
{% endcall %}
{% endblock %}
