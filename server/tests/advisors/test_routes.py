import pytest


def test_profile_has_the_advisor_settings_and_policy(api, advisor):
    assert api.get("/me").json == {
        "id": str(advisor.id),
        "userId": advisor.user_id,
        "repCode": advisor.rep_code,
        "displayName": "Avery Stone",
        "mfaEnrolled": True,
        "biometricEnabled": False,
        "sessionTimeoutMin": 10,
        "depositNotificationsEnabled": True,
        "policy": {
            "depositLimit": "50000.00",
            "depositCutoffTime": "16:00:00",
            "endorsement": "For mobile deposit only",
            "priorYearContributionDeadline": "04-15",
        },
    }


def test_configured_deposit_limit_has_two_decimal_places(api, override_settings):
    override_settings(deposit_limit="25000")

    assert api.get("/me").json["policy"]["depositLimit"] == "25000.00"


def test_update_keeps_the_settings_that_it_omits(api):
    api.patch("/me", json={"depositNotificationsEnabled": False})
    api.patch("/me", json={"sessionTimeoutMin": 5})

    profile = api.get("/me").json

    assert (profile["depositNotificationsEnabled"], profile["sessionTimeoutMin"]) == (False, 5)


@pytest.mark.parametrize("timeout", [0, 7, 60, "10", 10**30])
def test_unsupported_timeout_is_refused(api, timeout):
    assert api.patch("/me", json={"sessionTimeoutMin": timeout}).status_code == 422


def test_update_cannot_change_read_only_fields(api):
    original_profile = api.get("/me").json

    response = api.patch("/me", json={"repCode": "Z999", "biometricEnabled": True})

    assert response.json == original_profile
