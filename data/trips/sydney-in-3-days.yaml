id: d03261b9-b54e-4f4f-beb7-db0bf06db587
title: Sydney in 3 days
summary: One day round the Opera House and the bridge, one along the ocean beaches and one on the harbour ferries. Mostly outdoors, so bring a hat and swimming things.
stays:
  - city: sydney
    days:
      - theme: Around Sydney Cove
        stops:
          - sydney-harbour-bridge
          - sydney-the-rocks
          - sydney-opera-house
          - { own: Lunch, minutes: 60 }
          - sydney-royal-botanic-garden
          - sydney-mrs-macquaries-chair
      - theme: Bondi and the coast
        start: '10:00'
        stops:
          - sydney-bondi-beach
          - { own: Lunch, minutes: 60 }
          - sydney-bondi-to-coogee-walk
          - sydney-coogee-beach
      - theme: Across the harbour
        start: '09:30'
        stops:
          - { id: sydney-taronga-zoo, minutes: 180 }
          - { own: Lunch, minutes: 60 }
          - sydney-manly-beach
          - sydney-chinatown
