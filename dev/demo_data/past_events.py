"""Random events of the last 30 days. All have expired, so they affect only the history."""

from collections.abc import Iterator
from random import Random

from demo_data.events import Event, FaultEvent, InterventionEvent, WorkingEvent
from laafi.reports.models import FaultReason

MINUTES_PER_DAY = 24 * 60
# An outage lasts at most 7 hours, so its reports are older than the default expiry_hours.
MIN_AGE_MINUTES = 18 * 60

REASON_WEIGHTS = {
    FaultReason.NO_CASH: 45,
    FaultReason.NETWORK_ERROR: 28,
    FaultReason.SCREEN_OFF: 15,
    FaultReason.CARD_RETAINED: 7,
    FaultReason.ACCESS_CLOSED: 5,
}
COMMENTS_BY_REASON = {
    FaultReason.NO_CASH: ["Plus de billets.", "Vide, comme souvent en fin de mois."],
    FaultReason.NETWORK_ERROR: ["Problème de réseau.", "La transaction n’aboutit pas."],
    FaultReason.SCREEN_OFF: ["Écran éteint.", "Éteint depuis le délestage."],
    FaultReason.CARD_RETAINED: ["Carte avalée.", "Il garde les cartes, attention."],
    FaultReason.ACCESS_CLOSED: ["Porte fermée à clé.", "Accès fermé pour travaux."],
}


def generate_past_events(random: Random) -> Iterator[Event]:
    daily_outage_probability = random.uniform(0.05, 0.5)
    for day_index in range(30):
        min_age = MIN_AGE_MINUTES + day_index * MINUTES_PER_DAY
        age_minutes = min_age + random.uniform(0, MINUTES_PER_DAY / 2)
        if random.random() < daily_outage_probability:
            yield from _generate_outage(random, age_minutes)
        elif day_index > 0 and random.random() < 0.3:
            yield WorkingEvent(age_minutes)


def _generate_outage(random: Random, age_minutes: float) -> Iterator[Event]:
    [reason] = random.choices(list(REASON_WEIGHTS), list(REASON_WEIGHTS.values()))
    comments = [*COMMENTS_BY_REASON[reason], None, None, None, None]
    for comment in random.sample(comments, random.randint(1, 4)):
        yield FaultEvent(age_minutes, reason if random.random() < 0.8 else None, comment)
        age_minutes -= random.uniform(5, 60)
    if random.random() < 0.65:
        yield InterventionEvent(age_minutes - random.uniform(20, 180))
