id: 24ccc803-a4db-4de9-9473-e326f374eb11
title: Prague, Vienna and Budapest in 9 days
summary: Three Habsburg capitals with three days in each, linked by direct trains. Castles, picture galleries and markets, ending in a thermal bath.
stays:
  - city: prague
    days:
      - theme: Old Town and the Jewish Quarter
        start: '09:30'
        stops:
          - prague-jewish-quarter
          - { own: Lunch, minutes: 60 }
          - prague-old-town-square
          - prague-astronomical-clock
          - prague-klementinum
          - prague-dlouha-street
      - theme: From the castle down to the river
        stops:
          - prague-strahov-monastery
          - prague-prague-castle
          - { own: Lunch, minutes: 60 }
          - prague-st-nicholas-church
          - prague-lennon-wall
          - prague-charles-bridge
      - theme: The New Town and Vyšehrad
        start: '10:00'
        stops:
          - prague-national-museum
          - prague-wenceslas-square
          - { own: Lunch, minutes: 60 }
          - prague-dancing-house
          - prague-vysehrad
  - city: vienna
    days:
      - theme: A first walk in the old centre
        stops:
          - vienna-st-stephens-cathedral
          - vienna-graben
          - vienna-danube-canal
      - theme: The Habsburgs and their pictures
        stops:
          - vienna-hofburg
          - vienna-national-library
          - { own: Lunch, minutes: 60 }
          - vienna-kunsthistorisches-museum
          - vienna-grinzing
      - theme: Two summer palaces
        stops:
          - vienna-schonbrunn-palace
          - vienna-naschmarkt
          - vienna-karlskirche
          - vienna-belvedere
  - city: budapest
    days:
      - theme: Pest and the river by night
        stops:
          - budapest-st-stephens-basilica
          - budapest-state-opera
          - budapest-ruin-bars
          - budapest-danube-cruise
      - theme: Parliament and Castle Hill
        start: '10:00'
        stops:
          - budapest-parliament
          - budapest-shoes-on-the-danube
          - budapest-chain-bridge
          - { own: Lunch, minutes: 60 }
          - budapest-buda-castle
          - budapest-fishermans-bastion
      - theme: The market, the synagogue and the baths
        start: '09:30'
        stops:
          - budapest-great-market-hall
          - budapest-dohany-street-synagogue
          - { own: Lunch, minutes: 60 }
          - budapest-heroes-square
          - budapest-vajdahunyad-castle
          - budapest-szechenyi-baths
