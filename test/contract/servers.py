"""Gives the two servers the same controls: a frozen clock, the first accounts and the events."""

import json

import socketio

from laafi.accounts.tests.factories import AdminFactory
from laafi.banks.tests.factories import BankFactory


class DjangoServer:
    def __init__(self, url, time_machine, monkeypatch):
        self.url = url
        self.advance_clock = time_machine.shift
        self._monkeypatch = monkeypatch

    def create_admin(self):
        return AdminFactory().email

    def create_bank(self):
        return str(BankFactory().id)

    def capture_event(self, name, action):
        # live_server is a WSGI server, so events are read where they are handed to socket.io.
        payloads = {}
        self._monkeypatch.setattr("laafi.realtime.events.emit_event", payloads.setdefault)
        action()
        return payloads[name]


class StandInServer:
    def __init__(self, process):
        self._process = process
        self.url = json.loads(process.stdout.readline())

    def reset(self, now):
        self._call("reset", now.timestamp() * 1000)

    def advance_clock(self, duration):
        self._call("advanceClock", duration.total_seconds() * 1000)

    def create_admin(self):
        return self._call("addAdmin")

    def create_bank(self):
        return self._call("addBank")

    def capture_event(self, name, action):
        with socketio.SimpleClient() as client:
            client.connect(self.url, transports=["websocket"])
            action()
            while (event := client.receive(timeout=10))[0] != name:
                pass
            return event[1]

    def _call(self, *command):
        print(json.dumps(command), file=self._process.stdin, flush=True)
        return json.loads(self._process.stdout.readline())
