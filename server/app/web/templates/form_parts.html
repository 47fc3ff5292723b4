{# Parts of the account forms. They read `form` and `errors`, so import them "with context". #}
{% from "parts.html" import icon, csrf_field with context %}

{% set NOTICES = {
  "signed-out": "You are signed out.",
  "password-changed": "Your password is changed. Sign in with the new one, here and in the app.",
  "code-sent": "If this address has an account, a code is on its way. It works for 30 minutes.",
} %}

{% macro form_page(title, lead, action) %}
<div class="form-page">
  <div class="hero">
    <h1>{{ title }}</h1>
    <p>{{ lead }}</p>
  </div>
  <form class="card form" method="post"{% if action %} action="{{ action }}"{% endif %}>
    {{ csrf_field() }}
    {% if "form" in errors %}
    <p class="banner banner-error" role="alert">{{ icon("alert-circle") }}{{ errors.form }}</p>
    {% elif form.get("notice") in NOTICES %}
    <p class="banner" role="status">{{ icon("checkmark-circle") }}{{ NOTICES[form.notice] }}</p>
    {% endif %}
    {{ caller() }}
  </form>
</div>
{% endmacro %}

{% macro field(name, label, autocomplete, type="text", inputmode=none, hint=none) %}
{% set message = errors.get(name, hint) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ form.get(name, '') }}"
    autocomplete="{{ autocomplete }}" autocapitalize="none" spellcheck="false" required
    {% if inputmode %} inputmode="{{ inputmode }}"{% endif %}
    {% if message %} aria-describedby="{{ name }}-message"{% endif %}
    {% if name in errors %} aria-invalid="true" autofocus{% endif %}>
  {% if message %}
  <p id="{{ name }}-message" class="field-{{ 'error' if name in errors else 'hint' }}">{{ message }}</p>
  {% endif %}
</div>
{% endmacro %}

{# type="email" would refuse addresses with non-ASCII letters, which the server accepts. #}
{% macro email_field() %}
{{ field("email", "E-mail address", "username", inputmode="email") }}
{% endmacro %}
