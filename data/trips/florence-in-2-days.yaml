id: b9bf71e7-ce75-4d42-b14a-68e30ea28a3b
title: Florence in 2 days
summary: David and the cathedral on one day, the Uffizi and the far bank of the Arno on the other. Both galleries close on Mondays, and they and the dome need booking.
stays:
  - city: florence
    days:
      - theme: David and the Duomo
        stops:
          - florence-accademia
          - florence-duomo
          - florence-brunelleschis-dome
          - { own: Lunch, minutes: 60 }
          - florence-opera-del-duomo-museum
          - florence-santa-croce
      - theme: The Uffizi and the Oltrarno
        stops:
          - florence-piazza-della-signoria
          - florence-uffizi
          - { own: Lunch, minutes: 60 }
          - florence-ponte-vecchio
          - florence-boboli-gardens
          - florence-piazzale-michelangelo
