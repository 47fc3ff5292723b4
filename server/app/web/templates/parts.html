{# Parts that every kind of page uses. Import them "with context". #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{%- endmacro %}

{% macro message_card(icon_name, title, level=1) %}
<section class="card message">
  <span class="tile">{{ icon(icon_name) }}</span>
  <h{{ level }}>{{ title }}</h{{ level }}>
  {{ caller() }}
</section>
{% endmacro %}
