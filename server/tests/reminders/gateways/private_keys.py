from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def encode_private_key(key):
    """Apple and Google both issue keys as unencrypted PKCS #8 PEM."""
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
