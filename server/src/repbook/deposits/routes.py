from repbook.auth.guard import create_advisor_blueprint

blueprint = create_advisor_blueprint("deposits")
