id: 11df81e1-6d1c-40e3-96d5-0f692774df69
title: Berlin in 3 days
summary: The government quarter, Museum Island and the line of the Wall, with a night out in Kreuzberg. A first visit for anyone drawn to twentieth-century history.
stays:
  - city: berlin
    days:
      - theme: From the Reichstag to Checkpoint Charlie
        stops:
          - berlin-reichstag
          - berlin-brandenburg-gate
          - berlin-holocaust-memorial
          - { own: Lunch, minutes: 60 }
          - berlin-topography-of-terror
          - berlin-checkpoint-charlie
      - theme: Museum Island and old Mitte
        start: '10:00'
        stops:
          - berlin-neues-museum
          - { own: Lunch, minutes: 60 }
          - berlin-berlin-cathedral
          - berlin-ddr-museum
          - berlin-hackesche-hofe
          - berlin-tv-tower
      - theme: The Wall and Kreuzberg
        start: '10:00'
        stops:
          - berlin-berlin-wall-memorial
          - { own: Lunch, minutes: 60 }
          - berlin-jewish-museum
          - berlin-east-side-gallery
          - berlin-oranienstrasse
