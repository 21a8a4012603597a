"""The people and phone numbers of the sample company."""

from typing import NamedTuple

from deskline.companies.models import Role


class Person(NamedTuple):
    name: str
    extension: str
    direct_number: str
    role: Role = Role.USER
    has_desk_phone: bool = False
    mfa_enabled: bool = False


PEOPLE = (
    Person("Maya Okafor", "201", "+14155550121", role=Role.ADMIN, has_desk_phone=True),
    Person("Aisha Bello", "202", "+14155550122", has_desk_phone=True),
    Person("Daniel Reyes", "204", "+14155550124"),
    Person("Priya Nair", "212", "+14155550112"),
    Person("Chloe Tan", "215", "+14155550125"),
    Person("Amir Haddad", "218", "+14155550128"),
    Person("Dana Whitfield", "223", "+14155550123"),
    Person("Bianca Rossi", "226", "+14155550126"),
    Person("Ben Carver", "231", "+14155550127", has_desk_phone=True),
    Person("José Álvarez", "234", "+14155550129"),
    Person("Noah Kim", "240", "+14155550120", mfa_enabled=True),
)

TIME_ZONE = "America/Los_Angeles"
MAIN_NUMBER = "+14155550100"
VOICE_LINES = {"Sales": "+14155550110", "Support": "+14155550115"}

SHOWROOM_AREA_CODES = {
    "Albuquerque": 505, "Atlanta": 404, "Austin": 512, "Boise": 208, "Boston": 617,
    "Charlotte": 704, "Chicago": 312, "Dallas": 214, "Denver": 303, "Detroit": 313,
    "Fresno": 559, "Honolulu": 808, "Houston": 713, "Las Vegas": 702, "Los Angeles": 213,
    "Miami": 305, "Minneapolis": 612, "Napa": 707, "Nashville": 615, "New York": 212,
    "Pasadena": 626, "Phoenix": 602, "Reno": 775, "Sacramento": 916, "Salt Lake City": 801,
    "San Diego": 619, "San Jose": 408, "Santa Cruz": 831, "Seattle": 206, "Spokane": 509,
    "Tucson": 520,
}  # fmt: skip

# With the main number, her direct number and the voice lines, these give Maya 40 SMS numbers.
# No two numbers share their last four digits, which are all that a copy of the company keeps.
SMS_LINES = {
    "Billing": "+14155550118",
    "Deliveries": "+16285550131",
    "Oakland showroom": "+15105550134",
    "Portland showroom": "+15035550137",
    "Returns": "+14155550139",
    **{
        f"{city} showroom": f"+1{area_code}5550{160 + index}"
        for index, (city, area_code) in enumerate(SHOWROOM_AREA_CODES.items())
    },
}
