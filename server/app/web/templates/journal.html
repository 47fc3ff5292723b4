{% extends "base.html" %}
{% from "parts.html" import icon, message_card with context %}
{% import "diary_parts.html" as parts with context %}
{% set month_name = month.strftime("%B") ~ " " ~ month.year %}
{% set logged_days = summary.logged_days %}

{% block title %}{{ month_name }}{% endblock %}
{% block content %}
<div class="page-heading">
  <div>
    <h1>Journal</h1>
    <details class="month-picker" id="month-picker">
      <summary class="subtitle" id="month-picker-button">{{ month_name }}{{ icon("chevron-down") }}</summary>
      <nav class="card" aria-label="Months with entries">
        {% for year, months in logged_months | groupby("year") | reverse %}
        <b>{{ year }}</b>
        {% for each in months %}
        <a href="{{ each | month_path }}" aria-label="{{ each.strftime('%B') }} {{ year }}"{% if each == month %} aria-current="page"{% endif %}>{{ each.strftime("%b") }}</a>
        {% endfor %}
        {% else %}
        <b>No month has entries yet.</b>
        {% endfor %}
      </nav>
    </details>
  </div>
  {{ parts.page_actions("month", previous_month and previous_month | month_path, next_month and next_month | month_path) }}
</div>

{% if logged_days %}
<section class="hero" aria-label="Month summary">
  <div class="hero-figures">
    <p>
      <span class="hero-label">Daily average</span>
      <b class="hero-number">{{ summary.daily_average | nutrient }}</b> {{ parts.headline_unit() }}
    </p>
    <p class="hero-aside">
      {% if summary.goal_day_count %}
      <b>{{ summary.within_goal_day_count }} of {{ summary.goal_day_count }} {{ "day" if summary.goal_day_count == 1 else "days" }}</b> within goal
      {% else %}
      <b>{{ logged_days | length }} {{ "day" if logged_days | length == 1 else "days" }}</b> logged
      {% endif %}
    </p>
  </div>
  {# The list below holds the same figures, so the chart is hidden from assistive technology. #}
  {% set percent_per_gram = 100 / summary.chart_maximum %}
  <div class="chart" aria-hidden="true">
    {% for day in summary.days %}
    {% set progress = day.total.progress %}
    {% set height = [progress.total * percent_per_gram, 2] | max %}
    {% set goal_y = (100 - progress.goal * percent_per_gram) | decimal %}
    <a class="status-{{ progress.status }}" href="{{ day.day | day_path }}" tabindex="-1"
      title="{{ day.day.strftime('%b') }} {{ day.day.day }}: {{ progress.total | grams if day.total.entries else 'nothing logged' }}">
      <svg>
        <rect class="{{ 'bar-fill' if day.total.entries else 'bar-track' }}" x="14%" width="72%" rx="3"
          y="{{ (100 - height) | decimal }}%" height="{{ height | decimal }}%"/>
        {% if progress.goal %}<line x2="100%" y1="{{ goal_y }}%" y2="{{ goal_y }}%"/>{% endif %}
      </svg>
      <span>{{ day.day.day }}</span>
    </a>
    {% endfor %}
  </div>
</section>

<ul class="card rows journal-days" aria-label="Days">
  {% for day in logged_days | reverse %}
  {% set progress = day.total.progress %}
  {% set entry_count = day.total.entries | length %}
  <li>
    <a class="row status-{{ progress.status }}" id="day-{{ day.day }}" href="{{ day.day | day_path }}">
      <span class="row-text">
        <span class="row-title">{{ day.day.strftime("%A, %b") }} {{ day.day.day }}</span>
        <span>
          {{ entry_count }} {{ "entry" if entry_count == 1 else "entries" }}
          {% if progress.status == "over" %}· <b class="status-text">{{ progress.format_balance() }}</b>{% endif %}
        </span>
      </span>
      {{ parts.goal_bar(progress, "Day goal") }}
      {{ parts.figures(day.total.counts) }}
      {{ icon("chevron-forward") }}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{% call message_card("book", "No entries this month", level=2) %}
  <p>Nothing was logged in {{ month_name }}.</p>
  <a class="button" href="/">Go to your latest entries</a>
{% endcall %}
{% endif %}
{% endblock %}
