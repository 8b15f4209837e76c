{% extends "privacy/page.en.html" %}
{% block title %}Privacy policy{% endblock %}
{% block sections %}
<h1>Privacy policy</h1>
<p class="muted">
  Laafi GAB needs no account, name or phone number. The app has no advertising and no analytics, and
  we sell no data.
</p>

<h2>What stays on your phone</h2>
<p>
  Your position, if you allow it, places you on the map and gives the distances. It is not sent to
  us, unless you choose it as the location of an ATM that you suggest. Your favourites, filters,
  settings and the last map received also stay on the phone.
</p>

<h2>What we keep</h2>
<ul>
  <li>
    <strong>A random identifier</strong> created by the app. It spaces out reports, recognises your
    comments and blocks abuse. It is not shown to users, banks or moderators.
  </li>
  <li><strong>Your reports</strong>: the ATM, the time, the state, the reason and the comment.</li>
  <li><strong>Your ATM suggestions</strong>: the location, the bank and the note.</li>
  <li><strong>The comments that you flag</strong> and the authors that you mute.</li>
  <li>
    <strong>A hash of your IP address</strong>, to limit bursts of requests. It is erased within two
    days.
  </li>
</ul>

<h2>Who sees what</h2>
<ul>
  <li>Anyone can read a comment for {{ expiry_hours }} h, without its author.</li>
  <li>
    The ATM’s bank reads its reports and their comments, and can export them and receive them by
    e-mail.
  </li>
  <li>Moderators see reports, suggestions, and how many reports one phone sent in 24 h.</li>
  <li>
    The base map comes from Google on Android and from Apple on iPhone. They receive your IP address,
    the area shown and technical data, under their own policies.
  </li>
</ul>

<h2>For how long</h2>
<p>
  After {{ retention_days }} days, your identifier is removed from what you sent, which stays as
  anonymous history, and your mutes end. The identifier of a blocked phone is kept while the block
  lasts. Erased data may remain in our backups until they are replaced.
</p>

<h2>Your rights</h2>
<p>
  Delete one comment with its “…” button, or all of them in Settings, “Erase my comments”. This lifts
  neither the wait between two reports nor a block, and does not recall the e-mails and files that a
  bank has already received. To ask for access, correction or erasure, or to object, write to us
  with the ATM and the time of your report.
</p>

<h2>Bank staff and administrators</h2>
<p>
  We keep your e-mail address, the hash of your password, your role, your bank, your preferences,
  your sessions and the repairs that you declare. Your colleagues and the administrators see who
  declared a repair. ATM photos are published without their metadata.
</p>
{% endblock %}
