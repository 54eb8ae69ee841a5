id: dae5e532-dce9-45de-90cc-0fd5a942ed0f
title: Madrid in 2 days
summary: >-
  One day for the palace and the old squares, one for the Prado, the Retiro and Guernica. It suits a
  weekend, with tapas on the first evening.
stays:
  - city: madrid
    days:
      - theme: Royal Madrid
        start: '10:00'
        stops:
          - madrid-royal-palace
          - madrid-almudena-cathedral
          - madrid-san-miguel-market
          - madrid-plaza-mayor
          - madrid-puerta-del-sol
          - madrid-cava-baja
      - theme: Great paintings and the Retiro
        start: '10:00'
        stops:
          - madrid-prado-museum
          - { own: Lunch, minutes: 60 }
          - { id: madrid-retiro-park, minutes: 75 }
          - { id: madrid-reina-sofia-museum, minutes: 100 }
          - madrid-literary-quarter
