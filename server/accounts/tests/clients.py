from rest_framework.test import APIClient

from accounts.services import start_session


def create_client(user):
    """Return a client with the access token of a new device session of user."""
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access_token}")
    return client
