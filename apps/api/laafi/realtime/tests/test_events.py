from django.db import transaction

from laafi.realtime.events import Event, publish_event


def test_event_is_emitted_only_after_commit(published_events):
    with transaction.atomic():
        publish_event(Event.ATMS_CHANGED)
        events_before_commit = list(published_events)

    assert (events_before_commit, published_events) == ([], [("atms:changed", {})])


def test_event_is_discarded_on_rollback(published_events):
    with transaction.atomic():
        publish_event(Event.ATMS_CHANGED)
        transaction.set_rollback(True)

    assert published_events == []
