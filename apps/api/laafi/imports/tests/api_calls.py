from django.core.files.uploadedfile import SimpleUploadedFile


def create_candidate(**fields):
    return {"name": "Gounghin", "operator": "BOA", "lat": 12.36, "lon": -1.55, **fields}


def upload_file(client, content):
    file = SimpleUploadedFile("blob", content)
    return client.post("/admin/import/candidates", {"file": file}, format="multipart")


def get_bundled_candidates(client):
    return client.get("/admin/import/candidates").json()["candidates"]


def request_reviews(client, *candidates):
    return client.post("/admin/import/review", {"candidates": candidates}).json()["reviews"]


def confirm_import(client, *candidates):
    return client.post("/admin/import", {"candidates": candidates})
