{% extends "document.html" %}
{% from "icons.html" import render_icon %}
{% block title %}Privacy notice{% endblock %}
{% block content %}
<p class="notice success">
  {{ render_icon("shield-check") }}
  Finders can message you. We never show them your name, email, phone or home. Trotback has no
  adverts or analytics, and sells no data.
</p>

<h2>What we keep</h2>
<ul>
  <li><strong>Your account:</strong> your email, display name, settings and time zone, and a
    notification address for each phone. A password is kept only in a form that can’t be read back.</li>
  <li><strong>Your pets:</strong> their profiles, tags, vet records and photos. We remove the location
    and camera details from every photo, and don’t keep the original file.</li>
  <li><strong>Lost reports:</strong> when and where your pet was last seen, and your description.</li>
  <li><strong>Your home area,</strong> only while alerts about lost pets are on. It is rounded to
    about 1 km, and erased when you turn them off. We also note which pets we have alerted you
    about, so that we don’t repeat ourselves.</li>
  <li><strong>Messages</strong> between owners and finders, and reports of abuse.</li>
</ul>
<p>The location that you search from in Lost Nearby is used for that search and isn’t stored on our
  server. The app never uses your location in the background.</p>

<h2>What other people see</h2>
<ul>
  <li>Anyone with a tag’s link sees the pet’s name, species and cover photo, and the details that you
    have made public. Vet records and other photos are never public.</li>
  <li>While a pet is reported lost, people nearby and anyone with the report’s link see that profile
    too, with the last-seen time and the area rounded to about 1 km.</li>
  <li>Your replies carry only your pet’s name. The finder does see whatever you write in them.</li>
</ul>

<h2>If you find a pet</h2>
<ul>
  <li>You don’t need an account. The owner gets your message, and your name, contact details or
    location only if you add them.</li>
  <li>One cookie, holding a random value, lets you return to your conversation. Anyone you give the
    conversation’s link to can read it.</li>
  <li>While a pet is lost, opening its tag tells the owner that it was scanned, but not by whom or
    where.</li>
  <li>To limit spam and password guessing, we keep a scrambled form of your IP address, and of any
    email used to sign in, for about a day. Our application logs hold no IP addresses, emails,
    locations or messages.</li>
</ul>

<h2>Who else handles it</h2>
<p>Our email provider delivers codes and notices. Notifications travel through Expo, and then Apple
  or Google. They can name the pet, an area or a reminder, but never hold the text of a message.</p>

<h2>Your choices</h2>
<ul>
  <li>We keep your records until you delete them. You can correct them in the app at any time.</li>
  <li>“Export my data”, under Account, gives you a copy.</li>
  <li>You can delete your account in the app or <a href="/delete-account">on this site</a>. Your
    records, including sightings that you sent while signed in, go at once. Photo files follow
    within the hour.</li>
  <li>The app keeps a copy on your phone so that it works offline. Signing out erases it.</li>
</ul>
<p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
{% endblock %}
