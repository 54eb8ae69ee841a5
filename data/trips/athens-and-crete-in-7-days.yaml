id: a0649a19-91f5-4095-bfe1-11b319ac627c
title: Athens and Crete in 7 days
summary: Three days among the ruins and museums of Athens, then a short flight to Chania for a Venetian harbour, Cretan food and the sea. Best from May to October.
stays:
  - city: athens
    days:
      - theme: The Acropolis and Plaka
        start: '08:30'
        stops:
          - athens-acropolis
          - { id: athens-philopappos-hill, minutes: 70 }
          - { own: Lunch, minutes: 60 }
          - athens-acropolis-museum
          - athens-plaka
      - theme: Marketplaces old and new
        start: '09:30'
        stops:
          - athens-ancient-agora
          - athens-roman-agora
          - athens-monastiraki-flea-market
          - { own: Lunch, minutes: 75 }
          - { id: athens-kerameikos, minutes: 50 }
          - athens-psyrri
      - theme: Treasures and views
        stops:
          - athens-national-archaeological-museum
          - { own: Lunch, minutes: 60 }
          - athens-syntagma-square
          - athens-national-garden
          - athens-panathenaic-stadium
          - athens-lycabettus-hill
  - city: chania
    days:
      - theme: The Venetian harbour
        start: '15:00'
        stops:
          - chania-venetian-harbour
          - chania-lighthouse
          - chania-splantzia
      - theme: Old lanes and the town beach
        start: '09:30'
        stops:
          - chania-old-town
          - chania-maritime-museum
          - chania-etz-hayyim-synagogue
          - { own: Lunch, minutes: 60 }
          - { id: chania-nea-chora-beach, minutes: 180 }
      - theme: The Akrotiri peninsula
        start: '10:00'
        stops:
          - { id: chania-agia-triada-monastery, minutes: 75 }
          - { own: Lunch, minutes: 60 }
          - { id: chania-stavros-beach, minutes: 150 }
          - chania-venizelos-graves
      - theme: Minoans and a last swim
        start: '10:00'
        stops:
          - { id: chania-archaeological-museum, minutes: 105 }
          - { own: Lunch, minutes: 60 }
          - chania-agioi-apostoloi-beach
          - chania-sarpidona-street
