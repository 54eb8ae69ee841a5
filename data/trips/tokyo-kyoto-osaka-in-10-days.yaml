id: bdc66920-5c5f-4c83-afc8-f0da36c8661f
title: Tokyo, Kyoto and Osaka in 10 days
summary: "The classic first journey through Japan, linked by train: four days in the capital, four among Kyoto's temples and two eating in Osaka."
stays:
  - city: tokyo
    days:
      - theme: Asakusa and Ueno
        start: '09:00'
        stops:
          - { id: tokyo-senso-ji, minutes: 120 }
          - tokyo-kappabashi
          - { own: Lunch, minutes: 60 }
          - tokyo-national-museum
          - { id: tokyo-ueno-park, minutes: 45 }
          - tokyo-ameyoko
      - theme: Harajuku and Shibuya
        start: '10:00'
        stops:
          - tokyo-meiji-shrine
          - tokyo-takeshita-street
          - { own: Lunch, minutes: 60 }
          - tokyo-omotesando
          - tokyo-shibuya-crossing
          - tokyo-shibuya-sky
      - theme: Tsukiji, Ginza and the bay
        start: '09:00'
        stops:
          - tokyo-tsukiji-outer-market
          - { id: tokyo-hamarikyu-gardens, minutes: 75 }
          - { own: Lunch, minutes: 60 }
          - tokyo-ginza
          - tokyo-teamlab-planets
      - theme: The palace and Shinjuku
        start: '10:30'
        stops:
          - { id: tokyo-imperial-palace-east-gardens, minutes: 90 }
          - { own: Lunch, minutes: 60 }
          - { id: tokyo-shinjuku-gyoen, minutes: 120 }
          - { id: tokyo-metropolitan-government-building, minutes: 60 }
          - tokyo-omoide-yokocho
          - tokyo-golden-gai
  - city: kyoto
    days:
      - theme: The shogun's castle and downtown
        start: '14:00'
        stops:
          - kyoto-nijo-castle
          - { id: kyoto-nishiki-market, minutes: 60 }
          - kyoto-pontocho
      - theme: Fushimi Inari and Higashiyama
        start: '08:30'
        stops:
          - { id: kyoto-fushimi-inari, minutes: 150 }
          - kyoto-sanjusangen-do
          - { own: Lunch, minutes: 60 }
          - { id: kyoto-kiyomizu-dera, minutes: 90 }
          - { id: kyoto-sannenzaka-ninenzaka, minutes: 75 }
          - kyoto-gion
      - theme: Arashiyama and the Golden Pavilion
        start: '08:30'
        stops:
          - { id: kyoto-arashiyama-bamboo-grove, minutes: 45 }
          - { id: kyoto-okochi-sanso, minutes: 75 }
          - { id: kyoto-tenryu-ji, minutes: 90 }
          - { own: Lunch, minutes: 60 }
          - kyoto-ryoan-ji
          - kyoto-kinkaku-ji
      - theme: Along the Philosopher's Path
        start: '09:30'
        stops:
          - kyoto-ginkaku-ji
          - kyoto-honen-in
          - { id: kyoto-philosophers-path, minutes: 60 }
          - { own: Lunch, minutes: 60 }
          - kyoto-eikan-do
          - kyoto-nanzen-ji
  - city: osaka
    days:
      - theme: The castle and Dotonbori
        start: '14:00'
        stops:
          - osaka-castle
          - osaka-shinsaibashi
          - osaka-dotonbori
      - theme: Old Osaka and the skyline
        start: '09:00'
        stops:
          - osaka-sumiyoshi-taisha
          - osaka-shitenno-ji
          - osaka-shinsekai
          - osaka-kuromon-market
          - osaka-nakanoshima
          - osaka-umeda-sky-building
