{# Parts of the journal and day pages. They read `preferences`, so import them "with context". #}
{% from "parts.html" import icon with context %}

{% macro headline_unit() -%}
g {{ "net carbs" if preferences.headline == "net" else "carbs" }}
{%- endmacro %}

{% macro other_count(counts) -%}
{{ counts.get_other_count(preferences.headline) | nutrient }} {{ "total" if preferences.headline == "net" else "net" }}
{%- endmacro %}

{% macro figures(counts) %}
<span class="figures">
  <b>{{ counts.get_count(preferences.headline) | grams }}</b>
  <span>{{ other_count(counts) }}</span>
</span>
{% endmacro %}

{# SVG attributes carry the width, because the content security policy forbids inline styles. #}
{% macro goal_bar(progress, label) %}
{% if progress.goal %}
<svg class="bar status-{{ progress.status }}" role="img"
  aria-label="{{ label }}: {{ progress.total | grams }} of {{ progress.goal | decimal }} g, {{ progress.format_balance() }}">
  <rect class="bar-track" width="100%" height="100%" rx="4"/>
  <rect class="bar-fill" width="{{ progress.percent | decimal }}%" height="100%" rx="4"/>
</svg>
{% endif %}
{% endmacro %}

{% macro step_link(path, label, icon_name) %}
{% if path %}
<a class="round" id="{{ icon_name }}-link" href="{{ path }}" aria-label="{{ label }}">{{ icon(icon_name) }}</a>
{% else %}
<a class="round" role="link" aria-disabled="true" aria-label="{{ label }}">{{ icon(icon_name) }}</a>
{% endif %}
{% endmacro %}

{% macro page_actions(noun, previous_path, next_path) %}
<nav class="page-actions" aria-label="Change {{ noun }}">
  <button class="pill print-button" id="print-button" type="button">{{ icon("print") }}Print</button>
  {{ step_link(previous_path, "Previous " ~ noun, "chevron-back") }}
  {{ step_link(next_path, "Next " ~ noun, "chevron-forward") }}
</nav>
{% endmacro %}
