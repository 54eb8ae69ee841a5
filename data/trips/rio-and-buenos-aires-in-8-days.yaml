id: 9da6b19a-b179-47f1-b453-df6ab62db958
title: Rio and Buenos Aires in 8 days
summary: Four days of peaks, beaches and samba, then a three-hour flight to four of cafés, steak and tango. For people who like to be out late.
stays:
  - city: rio-de-janeiro
    days:
      - theme: Copacabana and Sugarloaf
        start: '10:00'
        stops:
          - { id: rio-de-janeiro-copacabana-beach, minutes: 120 }
          - { own: Lunch, minutes: 75 }
          - rio-de-janeiro-praia-vermelha
          - rio-de-janeiro-sugarloaf-mountain
          - rio-de-janeiro-baixo-botafogo
      - theme: Corcovado and the Maracanã
        start: '08:30'
        stops:
          - { id: rio-de-janeiro-christ-the-redeemer, minutes: 180 }
          - { own: Lunch, minutes: 75 }
          - rio-de-janeiro-maracana
      - theme: The old centre, Santa Teresa and samba
        start: '11:00'
        stops:
          - rio-de-janeiro-royal-portuguese-reading-room
          - rio-de-janeiro-metropolitan-cathedral
          - rio-de-janeiro-selaron-steps
          - { own: Lunch, minutes: 75 }
          - { id: rio-de-janeiro-santa-teresa, minutes: 150 }
          - rio-de-janeiro-lapa
      - theme: Palms and Ipanema
        start: '11:00'
        stops:
          - rio-de-janeiro-botanical-garden
          - { own: Lunch, minutes: 75 }
          - rio-de-janeiro-ipanema-beach
          - rio-de-janeiro-arpoador
  - city: buenos-aires
    days:
      - theme: First evening downtown
        start: '17:00'
        stops:
          - buenos-aires-avenida-de-mayo
          - buenos-aires-obelisk
          - buenos-aires-corrientes-pizzerias
      - theme: La Boca, San Telmo and the Plaza
        start: '10:30'
        stops:
          - buenos-aires-caminito
          - buenos-aires-san-telmo-market
          - buenos-aires-plaza-dorrego
          - buenos-aires-plaza-de-mayo
          - buenos-aires-puerto-madero
      - theme: The Colón, Recoleta and tango
        start: '11:00'
        stops:
          - buenos-aires-teatro-colon
          - buenos-aires-el-ateneo-grand-splendid
          - { own: Lunch, minutes: 75 }
          - buenos-aires-recoleta-cemetery
          - { own: Dinner, minutes: 90 }
          - buenos-aires-almagro-milongas
      - theme: Palermo
        start: '11:00'
        stops:
          - buenos-aires-palermo-parks
          - { own: Lunch, minutes: 75 }
          - buenos-aires-malba
          - buenos-aires-national-museum-of-fine-arts
          - buenos-aires-palermo-soho
