id: 93ba856d-294c-4a94-996d-06810909fae7
title: Marrakesh in 3 days
summary: >-
  The palaces of the southern medina, the souks, then the gardens of the new town. Sights come early
  in the day, leaving time to rest before the square wakes up.
stays:
  - city: marrakesh
    days:
      - theme: Palaces, tombs and the great square
        start: '09:45'
        stops:
          - marrakesh-bahia-palace
          - marrakesh-el-badi-palace
          - marrakesh-saadian-tombs
          - { own: Lunch, minutes: 60 }
          - marrakesh-koutoubia-mosque
          - marrakesh-jemaa-el-fnaa
      - theme: The souks and the northern medina
        start: '09:30'
        stops:
          - marrakesh-ben-youssef-madrasa
          - marrakesh-house-of-photography
          - marrakesh-le-jardin-secret
          - { own: Lunch, minutes: 60 }
          - { id: marrakesh-souks, minutes: 120 }
          - marrakesh-night-food-stalls
      - theme: Majorelle, Gueliz and a pasha's palace
        start: '10:00'
        stops:
          - { id: marrakesh-majorelle-garden, minutes: 90 }
          - { id: marrakesh-gueliz, minutes: 60 }
          - { own: Lunch, minutes: 60 }
          - { id: marrakesh-dar-el-bacha, minutes: 75 }
