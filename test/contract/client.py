import uuid

import requests

from laafi.accounts.tests.factories import PASSWORD


class ApiClient(requests.Session):
    """One device, which may also sign in."""

    def __init__(self, base_url):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False
        self.headers["X-Device-Id"] = str(uuid.uuid4())

    def request(self, method, url, **options):
        return super().request(method, self.base_url + url, timeout=30, **options)

    def sign_in(self, email):
        session = self.post("/auth/login", json={"email": email, "password": PASSWORD}).json()
        self.headers["Authorization"] = f"Token {session['token']}"
        return self

    def create_atm(self, bank_id, **fields):
        body = {"name": "Koulouba", "bank_id": bank_id, "lat": 12.37, "lon": -1.52, **fields}
        return self.post("/admin/atms", json=body)

    def create_operator(self, bank_id):
        body = {"email": "operator@example.org", "bank_id": bank_id, "password": PASSWORD}
        return self.post("/admin/operators", json=body)

    def send_report(self, atm_id, kind="fault", idempotency_key=None, **fields):
        body = {"atm_id": atm_id, "kind": kind, **fields}
        return self.post("/reports", json=body, headers={"Idempotency-Key": idempotency_key})

    def send_intervention(self, atm_id, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key}
        return self.post("/interventions", json={"atm_id": atm_id}, headers=headers)

    def get_atm(self, atm_id):
        return self.get(f"/atms/{atm_id}").json()


def get_refusal(response):
    return response.status_code, response.json()["code"]
