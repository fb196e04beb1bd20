from repbook.activity import models  # noqa: F401
from repbook.auth.guard import create_advisor_blueprint

blueprint = create_advisor_blueprint("activity")
