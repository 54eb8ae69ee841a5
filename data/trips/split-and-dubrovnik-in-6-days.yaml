id: a59de9d6-58c6-4a91-964a-360fbed24048
title: Split and Dubrovnik in 6 days
summary: Two walled cities on the Dalmatian coast, with history in the mornings and swims in the afternoons. The journey between them takes about four hours by bus or summer catamaran. From April to October, add the cable car or Lokrum island.
stays:
  - city: split
    days:
      - theme: Inside Diocletian's Palace
        stops:
          - split-diocletians-palace
          - split-cathedral
          - split-palace-cellars
          - { own: Lunch, minutes: 60 }
          - split-riva
          - split-bacvice-beach
      - theme: Marjan and the sea
        start: '08:30'
        stops:
          - split-green-market
          - split-marjan-hill
          - split-mestrovic-gallery
          - { own: Lunch, minutes: 60 }
          - { id: split-kasjuni-beach, minutes: 135 }
          - split-veli-varos
      - theme: Romans and a fortress
        start: '10:30'
        stops:
          - split-salona
          - { own: Lunch, minutes: 75 }
          - split-klis-fortress
          - split-peoples-square
  - city: dubrovnik
    days:
      - theme: Into the Old Town
        start: '15:30'
        stops:
          - dubrovnik-stradun
          - dubrovnik-old-port
          - { own: Dinner, minutes: 90 }
      - theme: The walls and the Republic
        stops:
          - dubrovnik-city-walls
          - dubrovnik-fort-lovrijenac
          - { own: Lunch, minutes: 60 }
          - dubrovnik-rectors-palace
          - dubrovnik-cathedral
          - dubrovnik-banje-beach
      - theme: Cloisters and a quiet cove
        start: '09:30'
        stops:
          - dubrovnik-franciscan-monastery
          - dubrovnik-gundulic-square-market
          - { id: dubrovnik-dominican-monastery, minutes: 45 }
          - { own: Lunch, minutes: 60 }
          - { id: dubrovnik-sveti-jakov-beach, minutes: 180 }
