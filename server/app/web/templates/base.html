{% from "parts.html" import icon, csrf_field with context %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Crumbtrail</title>
  <link rel="icon" href="/static/logo.png">
  <link rel="stylesheet" href="/static/theme.css">
  <link rel="stylesheet" href="/static/components.css">
  <link rel="stylesheet" href="/static/layout.css">
  <link rel="stylesheet" href="/static/forms.css">
  <link rel="stylesheet" href="/static/day.css">
  <link rel="stylesheet" href="/static/journal.css">
  <link rel="stylesheet" href="/static/print.css" media="print">
  {% if cursor is defined %}
  <script type="module" src="/static/controls.js"></script>
  <script type="module" src="/static/live.js"></script>
  {% endif %}
</head>
<body>
  <header class="site-header">
    <a class="brand" href="/"><img src="/static/logo.png" alt="" width="32" height="32">Crumbtrail</a>
    {% if account_email %}
    <form class="account" method="post" action="/sign-out">
      {{ csrf_field() }}
      <span class="account-email">{{ account_email }}</span>
      <button class="pill">{{ icon("log-out") }}Sign out</button>
    </form>
    {% endif %}
  </header>
  <main{% if cursor is defined %} data-cursor="{{ cursor }}"{% endif %}>
    {% block content %}{% endblock %}
  </main>
  {% if cursor is defined %}
  <footer class="site-footer">
    <p>Add and edit entries in the app.</p>
    <p id="live-status" class="live-status" role="status"></p>
  </footer>
  {% endif %}
</body>
</html>
