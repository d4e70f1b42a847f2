{% extends "document.html" %}
{% block title %}Terms of use{% endblock %}
{% block content %}
<p>Trotback is a free service that helps lost pets get home. By creating an account or sending a
  message, you agree to these terms.</p>

<h2>Use it kindly</h2>
<ul>
  <li>Add only pets that you look after, and send only reports and sightings that you believe are
    true.</li>
  <li>Harassment, threats, scams, spam and offensive or unlawful content are not tolerated.</li>
  <li>Never ask for money or a sign-in code in return for a pet.</li>
  <li>Don’t try to identify an owner or to collect other people’s data.</li>
</ul>
<p>We may remove content or close an account that breaks these rules.</p>

<h2>Messages and safety</h2>
<ul>
  <li>We limit how often a finder can write, and hold back messages that contain links.</li>
  <li>Either side can report a conversation, which closes it. Anyone can report a pet’s public
    profile.</li>
  <li>We don’t check who people are. Meet in a public place, and take someone with you.</li>
</ul>

<h2>Your content</h2>
<p>Your photos and words stay yours. You let us store them and show them as the
  <a href="/privacy">privacy notice</a> describes. Upload only what you have the right to use.</p>

<h2>What we can’t promise</h2>
<p>A tag is not a tracker, and doesn’t replace a microchip or any identification that the law
  requires. Notifications can be late or fail to arrive, and we can’t guarantee that a pet will be
  found. Reminders are not veterinary advice. Nothing here limits your legal rights.</p>

<h2>Leaving</h2>
<p>You can <a href="/delete-account">delete your account</a> at any time. Your tags then stop
  working.</p>

<h2>Credits and contact</h2>
<p>Place names come from <a href="https://www.geonames.org/">GeoNames</a>, under
  <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>. You can reach us at
  <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endblock %}
