id: 5e419261-90e1-41cd-bf0b-fa9d225e68b8
title: Cape Town in 4 days
summary: The mountain, Robben Island, the old city and a drive down the peninsula to the penguins. Swap the days round so that Table Mountain falls on the calmest one.
stays:
  - city: cape-town
    days:
      - theme: Table Mountain and the Atlantic beaches
        stops:
          - { id: cape-town-table-mountain, minutes: 180 }
          - { own: Lunch, minutes: 60 }
          - { id: cape-town-clifton-beaches, minutes: 90 }
          - cape-town-camps-bay-beach
      - theme: Robben Island and the Waterfront
        stops:
          - cape-town-robben-island
          - { own: Lunch, minutes: 60 }
          - cape-town-zeitz-mocaa
          - cape-town-va-waterfront
      - theme: Penguins and vineyards
        start: '08:30'
        stops:
          - cape-town-chapmans-peak-drive
          - cape-town-boulders-beach
          - { own: Lunch, minutes: 60 }
          - { id: cape-town-muizenberg-beach, minutes: 45 }
          - { id: cape-town-groot-constantia, minutes: 75 }
      - theme: Kirstenbosch and the old city
        start: '09:30'
        stops:
          - cape-town-kirstenbosch
          - { own: Lunch, minutes: 60 }
          - cape-town-district-six-museum
          - cape-town-companys-garden
          - cape-town-bo-kaap
          - { id: cape-town-bree-street, minutes: 105 }
