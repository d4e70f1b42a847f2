{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% from "message_form.html" import render_message_fields %}
{% set page_path = "/conversations/" ~ thread.thread_token %}
{% macro render_time(time) -%}
<time datetime="{{ time.isoformat() }}">{{ time.strftime("%d %b, %H:%M UTC") }}</time>
{%- endmacro %}
{% block title %}{{ thread.pet_name }}{% endblock %}
{% block head %}
{{ render_inline_asset("form.css") }}
{{ render_inline_asset("conversation.css") }}
{% endblock %}

{% block main %}
<div class="content stack">
  <header class="conversation-header">
    {% if thread.photo_path %}
    <img class="disc" src="{{ thread.photo_path }}?w=160" alt="">
    {% else %}
    <span class="disc">{{ render_icon(thread.species) }}</span>
    {% endif %}
    <div><h1>{{ thread.pet_name }}</h1><small>Private, with the owner</small></div>
  </header>
  <div class="stack" id="messages" role="log" aria-label="Messages">
    {% for message in thread.messages %}
    <article class="message {{ message.sender_role }}" id="message-{{ message.id }}">
      <p>{{ message.body }}</p>
      {% if message.seen_at or message.seen_location %}
      <small>
        Seen{% if message.seen_at %} around {{ render_time(message.seen_at) }}{% endif %}
        {%- if message.seen_location %}: {{ message.seen_location }}{% endif %}
      </small>
      {% endif %}
      <small>
        {{- "You" if message.sender_role == "finder" else message.sender_name }}
        {% if message.lat is not none %}· location shared{% endif %}
        {% if message.contact_shared %} · {{ message.contact_shared }} shared{% endif %}
        · {{ render_time(message.sent_at) }}
      </small>
      {% if message.is_quarantined %}
      <div class="notice warning">
        {{ render_icon("triangle-alert") }}
        <span><b>Held back because it contains a link.</b> Send it again without the link, so that the owner sees it straight away.</span>
      </div>
      {% endif %}
    </article>
    {% endfor %}
  </div>
  {% if is_location_missing %}
  <p class="notice warning">
    {{ render_icon("map-pin") }}
    <span>We couldn’t get your location, so your message went without it. You can describe where you are.</span>
  </p>
  {% endif %}
  <div class="stack" id="thread-status" role="status">{% include "conversation_status.html" %}</div>
  <noscript><a class="text-link" href="{{ page_path }}">Check for replies</a></noscript>
  {% if not thread.is_closed %}{% include "waiting_advice.html" %}{% endif %}
  <form class="card stack" id="message-form" method="post" action="{{ page_path }}#message-form"
    {%- if thread.is_closed and not form.errors %} hidden{% endif %}>
    {% if thread.remaining_message_count == 1 %}
    <p class="notice warning">
      {{ render_icon("clock") }}
      <span><b>You can send one more message for now.</b> Add your phone number, so that the owner can call you.</span>
    </p>
    {% endif %}
    {{ render_message_fields(form, "Send", thread.is_pet_lost) }}
  </form>
  {% if "finder" not in thread.reported_by %}
  <details>
    <summary class="text-link">{{ render_icon("flag") }} Report abuse</summary>
    <form class="card stack" method="post" action="{{ page_path }}/report">
      <p>This closes the conversation for you and the owner. You can still read it, and undo the report.</p>
      <button class="button">Report and close</button>
    </form>
  </details>
  {% endif %}
</div>
{% endblock %}

{% block scripts %}
{{ render_inline_asset("message-form.js") }}
{{ render_inline_asset("conversation.js") }}
{% endblock %}
