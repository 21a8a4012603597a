from deskline.auth.passwords import hash_password

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)
NEW_PASSWORD = "a different passphrase"
ACCOUNT = {"domain": "harborpine.example", "userId": "maya"}


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
