{% extends "base.html" %}
{% from "form_parts.html" import form_page, field, email_field with context %}
{% block title %}Choose a new password{% endblock %}
{% block content %}
{% call form_page("Choose a new password", "This signs you out on every device.", action="/reset-password/confirm") %}
  {{ email_field() }}
  {{ field("code", "Code", "one-time-code", inputmode="numeric", hint="The 8 digits from the e-mail.") }}
  {{ field("password", "New password", "new-password", type="password", hint="At least 8 characters.") }}
  <button class="button">Change password</button>
  <div class="link-row">
    <a class="text-link" href="/reset-password">Send a new code</a>
    <a class="text-link" href="/sign-in">Back to sign in</a>
  </div>
{% endcall %}
{% endblock %}
