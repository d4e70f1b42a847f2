{% from "message_form.html" import render_message_fields %}
<form class="card stack contact-form" id="message-form" method="post" action="/t/{{ profile.code }}#message-form">
  <h2>Contact owner</h2>
  <div class="chips" data-needs-script hidden>
    <button type="button" aria-pressed="false" data-message="I have {{ profile.name }} with me.">I have {{ profile.name }}</button>
    <button type="button" aria-pressed="false" data-message="I saw {{ profile.name }}.">I saw {{ profile.name }}</button>
  </div>
  <input type="hidden" name="finderToken" value="{{ finder_token }}">
  {{ render_message_fields(form, "Send to owner", profile.lost_report) }}
</form>
