{% extends "base.html" %}
{% from "parts.html" import icon with context %}
{% import "diary_parts.html" as parts with context %}
{% set day = summary.day %}
{% set total = summary.total %}
{% set MEAL_ICONS = {"breakfast": "sunny", "lunch": "restaurant", "dinner": "moon", "snacks": "cafe"} %}

{% macro stat(label, nutrient) %}
<div>
  <dt>{{ label }}</dt>
  <dd>{{ format_total(total.entries, nutrient) }}</dd>
</div>
{% endmacro %}

{% block title %}{{ day.strftime("%B") }} {{ day.day }}, {{ day.year }}{% endblock %}
{% block content %}
<div class="page-heading">
  <div>
    <h1>{{ day.strftime("%A, %b") }} <span class="digits">{{ day.day }}</span></h1>
    <a class="subtitle" id="month-link" href="{{ day | month_path }}">{{ icon("book") }}{{ day.strftime("%B") }} {{ day.year }} journal</a>
  </div>
  {{ parts.page_actions("day", previous_day and previous_day | day_path, next_day and next_day | day_path) }}
</div>

<div class="day-layout">
  <div class="day-overview">
    <nav class="week" aria-label="Week">
      {% for week_day in week %}
      <a id="day-{{ week_day }}" href="{{ week_day | day_path }}"{% if week_day == day %} aria-current="date"{% endif %}>
        {{ week_day.strftime("%a") }} <b>{{ week_day.day }}</b>
        {% if week_day in logged_days %}<span class="dot" role="img" aria-label="has entries"></span>{% endif %}
      </a>
      {% endfor %}
    </nav>

    <section class="hero" aria-label="Day total">
      <div class="hero-figures">
        <p><b class="hero-number">{{ total.progress.total | nutrient }}</b> {{ parts.headline_unit() }}</p>
        {% if total.progress.goal %}
        <p class="hero-aside status-{{ total.progress.status }}">
          <b class="status-text">{{ total.progress.format_balance() }}</b> of {{ total.progress.goal | decimal }} g
        </p>
        {% endif %}
      </div>
      {{ parts.goal_bar(total.progress, "Day goal") }}
      <dl class="stats">
        <div>
          <dt>{{ "Total carbs" if preferences.headline == "net" else "Net carbs" }}</dt>
          <dd>{{ total.counts.get_other_count(preferences.headline) | grams }}</dd>
        </div>
        {{ stat("Protein", "protein") }}
        {{ stat("Fat", "fat") }}
        {{ stat("Calories", "kcal") }}
      </dl>
    </section>
  </div>

  <div class="meals">
    {% for meal, meal_summary in summary.meals.items() %}
    {% set progress = meal_summary.progress %}
    <section class="card meal" aria-labelledby="{{ meal }}-heading">
      <div class="meal-heading status-{{ progress.status }}">
        <span class="tile">{{ icon(MEAL_ICONS[meal]) }}</span>
        <div>
          <h2 id="{{ meal }}-heading">{{ meal | capitalize }}</h2>
          {% if progress.status == "over" %}
          <b class="status-text">{{ progress.format_balance() }}</b>
          {% endif %}
          <p>
            <b class="status-text">{{ progress.total | nutrient }}{% if progress.goal %} / {{ progress.goal | decimal }}{% endif %} g</b>
            {% if meal_summary.entries %}· <span>{{ parts.other_count(meal_summary.counts) }}</span>{% endif %}
          </p>
        </div>
      </div>
      {{ parts.goal_bar(progress, meal | capitalize ~ " goal") }}
      {% if meal_summary.entries %}
      <ul class="rows">
        {% for entry in meal_summary.entries %}
        <li class="row">
          <span class="row-text">
            <bdi class="row-title">{{ entry.food_snapshot.name }}</bdi>
            <span><bdi>{{ entry | amount(preferences.units) }}</bdi>{% if entry.time %} · <time datetime="{{ entry.time }}">{{ entry.time | time }}</time>{% endif %}</span>
          </span>
          {{ parts.figures(sum_carb_counts([entry])) }}
        </li>
        {% endfor %}
      </ul>
      {% else %}
      <p class="meal-empty">Nothing logged.</p>
      {% endif %}
    </section>
    {% endfor %}
  </div>
</div>
{% endblock %}
