import httpx


def create_asgi_client(app, address="192.0.2.1"):
    """A client that streams request bodies to `app` in process, as if from `address`."""
    transport = httpx.ASGITransport(app, client=(address, 50_000))
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")
