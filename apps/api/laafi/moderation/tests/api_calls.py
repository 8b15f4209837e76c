def list_comment_texts(client, atm):
    return [entry["comment"] for entry in client.get(f"/atms/{atm.id}").json()["comments"]]


def post_flag(client, report):
    return client.post(f"/comments/{report.id}/flag")


def post_mute(client, report):
    return client.post(f"/comments/{report.id}/mute")


def post_review(client, report, *, is_hidden):
    return client.post(f"/admin/moderation/comments/{report.id}/review", {"is_hidden": is_hidden})


def post_block(client, report, **fields):
    return client.post("/admin/moderation/blocks", {"report_id": report.id, **fields})


def list_queue(client, queue):
    return client.get("/admin/moderation/reports", {"queue": queue}).json()["results"]
