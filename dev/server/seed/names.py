"""Parts of fictional names and addresses. None contains the name of a scenario client."""

# ruff: noqa: SIM905

GIVEN_NAMES = """
    Aaron Adele Aisha Alan Amara André Anita Arthur Beatrice Bernard Bianca Calvin Camille Carlos
    Caroline Chloé Claire Colin Connie Curtis Dana Darius Deborah Dennis Diane Edith Edwin Elena
    Elliot Emeka Esther Farah Felix Fiona Frances Gabriel Gordon Grace Hannah Harold Hiro Imani Inés
    Irene Isaac Janet Javier Joanne José Joyce Judith Julian Karim Keith Kenji Laura Leonard Lillian
    Louis Lucía Malcolm Marcus Maya Miriam Nadia Naomi Neil Nora Oliver Omar Patrice Paul Rachel
    Ravi Raymond Renée Rosa Russell Ruth Samuel Simone Sofia Stanley Tessa Theo Vera Walter Yusuf
""".split()

SURNAMES = """
    Abbott Acheson Adeyemi Ahmadi Albright Amundsen Archer Ashworth Atwood Baptiste Barlow Beaumont
    Becker Bellamy Bergström Bhatt Blackwell Bouchard Boyle Burgess Calloway Cardenas Carmichael
    Castellano Chaudhry Cho Clifton Colburn Conway Crowley Dalton D'Angelo Davenport Delacroix
    Dimitriou Donnelly Drummond Dubois Eastman Eckhart Emerson Engel Espinoza Fairbanks Farouk
    Feldman Ferreira Finch Fitzgerald Fontaine Fujimoto Gallagher García Garrity Gilmore Goldberg
    Granger Greer Gupta Haddad Halloran Hartley Hashimoto Hawthorne Hendricks Holloway Huang Ibarra
    Ingram Iverson Iyer Jablonski Jacobs Jensen Jiménez Joshi Kaplan Kavanagh Keller Khoury Kim
    Kirkland Kowalski Lambert Langford Larsen Lefèvre Lindqvist Lockhart Lombardi Lowell Madsen
    Mahoney Marchetti McAllister Mehta Mendoza Mercer Moreau Müller Nakamura Navarro Nguyen Nolan
    Novak Núñez Oakes O'Brien Ogden Olsen Ortega Osei Pappas Park Patel Pemberton Peña Petrov
    Prescott Quigley Quintero Radcliffe Rahman Ramsey Reyes Rinaldi Rosenthal Rutledge Salazar
    Sandoval Sato Schaefer Shapiro Sinclair Singh Sokolov Stafford Sutherland Takahashi Talbot
    Thornton Tran Truong Turner Ueda Upton Valdez Vance Vasquez Voss Wainwright Walsh Watanabe
    Weiss Winslow Wong Wyatt Xiong Yamada Yates Yoon Young Zamora Zhang Ziegler
""".split()

STREETS = (
    "Acacia Avenue",
    "Bayberry Lane",
    "Cedar Hollow Road",
    "Foxglove Court",
    "Harbor View Drive",
    "Juniper Street",
    "Larkspur Way",
    "Madrone Terrace",
    "Quail Ridge Road",
    "Sycamore Place",
)

# City, state, ZIP code and area code.
CITIES = (
    ("San Francisco", "CA", "94118", "415"),
    ("San Mateo", "CA", "94402", "650"),
    ("Berkeley", "CA", "94707", "510"),
    ("Los Gatos", "CA", "95030", "408"),
    ("Lafayette", "CA", "94549", "925"),
    ("Napa", "CA", "94558", "707"),
    ("Reno", "NV", "89509", "775"),
    ("Portland", "OR", "97212", "503"),
)
