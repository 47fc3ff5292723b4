{% extends "base.html" %}
{% from "form_parts.html" import form_page, field, email_field with context %}
{% block title %}Sign in{% endblock %}
{% block content %}
{# No action: the form posts to this URL, which keeps its `next` parameter. #}
{% call form_page("Your diary, on any screen", "Sign in with the account that you use for Sync in the Crumbtrail app.", action=none) %}
  {{ email_field() }}
  {{ field("password", "Password", "current-password", type="password") }}
  <button class="button">Sign in</button>
  <a class="text-link" href="/reset-password">Forgot your password?</a>
{% endcall %}
<p class="footnote">No account yet? Create one in the app, under Settings › Sync.</p>
{% endblock %}
