from uuid import uuid4

from fault_injection.client import Client

LOGIN_LIMIT = 60


def count_unthrottled_logins(client: Client) -> int:
    """Exceed the sign-in limit, with a different e-mail and X-Forwarded-For on each request."""
    responses = [
        client.send_request(
            "POST",
            "/auth/login",
            {"email": f"{uuid4()}@example.org"},
            {"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(LOGIN_LIMIT + 10)
    ]
    return sum(response.status != 429 for response in responses)
