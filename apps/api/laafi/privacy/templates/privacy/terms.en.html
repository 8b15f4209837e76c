{% extends "privacy/page.en.html" %}
{% block title %}Terms of use{% endblock %}
{% block sections %}
<h1>Terms of use</h1>
<p class="muted">
  Laafi GAB shows the state of the cash machines (ATMs) of Ouagadougou. The service is free and needs
  no account. By sending a report, a comment or a suggestion, you accept these terms.
</p>

<h2>What a state means</h2>
<p>
  States are computed from users’ reports and from the repairs that banks declare. They are a guide:
  an ATM shown as working may be empty or out of order. Laafi GAB is not a bank. For a retained card
  or a wrong debit, contact yours.
</p>

<h2>What you send</h2>
<p>Report only what you have seen. We do not tolerate:</p>
<ul>
  <li>false or automated reports;</li>
  <li>insults, threats, harassment, or hateful, sexual or illegal content;</li>
  <li>adverts and scams;</li>
  <li>personal data: a name, a phone number, a card number, a PIN.</li>
</ul>
<p>
  You remain responsible for your comments. You allow us to show them in the app and to pass them to
  the bank concerned, as the <a href="/privacy?lang=en">privacy policy</a> explains.
</p>

<h2>Moderation</h2>
<p>
  The “…” button on a comment lets you flag it, mute its author, or delete it if it is yours. A
  comment that is flagged from {{ flag_threshold }} phones, or that contains a blocked term, is not
  shown to others until it has been reviewed.
</p>
<p>
  We may hide a comment, block a phone from sending, and void its reports. A blocked phone can still
  read the map. To contest a decision, write to us with the ATM and the time of your report.
</p>

<h2>Staff accounts</h2>
<p>
  An operator account is personal. Its holder marks an ATM as serviced only when it is back in
  service, and uses reports only to maintain the bank’s ATMs.
</p>

<h2>Availability and sources</h2>
<p>
  The service may be interrupted, and its rules and these terms may change. Some positions come from
  <a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> (© its contributors, ODbL 1.0),
  and some neighbourhood names from GeoNames (CC BY 4.0).
</p>
{% endblock %}
