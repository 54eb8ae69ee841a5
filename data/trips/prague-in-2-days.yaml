id: a8cdc397-f605-4f7e-93e2-6a0b9f285d9d
title: Prague in 2 days
summary: One day for the Old Town and the Jewish Quarter, one for the castle and the walk down to Charles Bridge. A short first visit, almost all on foot.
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
          - prague-municipal-house
          - prague-wenceslas-square
      - theme: From the castle down to the river
        stops:
          - prague-strahov-monastery
          - prague-prague-castle
          - { own: Lunch, minutes: 60 }
          - prague-st-nicholas-church
          - prague-lennon-wall
          - prague-charles-bridge
