id: chania
name: Chania
countryCode: GR
lat: 35.5160
lon: 24.0185
timeZone: Europe/Athens
summary: A Venetian harbour town in western Crete, with good food, sandy beaches close by and the White Mountains behind.
signatureId: chania-lighthouse
roomPrices: { backpacker: 45, comfort: 105, luxury: 300 }
districts:
  - { name: Topanas, lat: 35.5175, lon: 24.0150 }
  - { name: Splantzia, lat: 35.5165, lon: 24.0225 }
  - { name: Nea Chora, lat: 35.5130, lon: 24.0070 }
  - { name: Koum Kapi, lat: 35.5165, lon: 24.0280 }
  - { name: Halepa, lat: 35.5180, lon: 24.0385 }
  - { name: Agioi Apostoloi, lat: 35.5115, lon: 23.9800 }
attractions:
  - id: chania-venetian-harbour
    name: Old Venetian Harbour
    localName: Ενετικό Λιμάνι
    category: architecture
    kind: harbour
    lat: 35.5172
    lon: 24.0175
    wide: true
    address: Akti Kountourioti
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The Venetians began this harbour in the fourteenth century, and tall ochre and pink houses
      still curve around its western basin. On the quay stands a domed mosque from the Ottoman
      conquest. Keep walking east and the restaurants give way to fishing boats and a row of
      vaulted stone sheds where galleys were repaired. In spring there is snow on the mountains
      behind.
    highlights:
      - The Küçük Hasan Mosque
      - The Venetian shipyards
    tips:
      - Have a drink on the front, but eat in the lanes behind
  - id: chania-lighthouse
    name: Chania Lighthouse
    localName: Φάρος Χανίων
    category: viewpoints
    kind: lighthouse
    lat: 35.5195
    lon: 24.0167
    address: End of the harbour breakwater
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The lighthouse has a Venetian base, but owes its minaret shape to the Egyptians, who governed
      Crete in the 1830s and rebuilt it. You cannot go inside. The point is the walk out along the
      old sea wall, which starts at the far eastern end of the harbour and passes a small bastion,
      with the whole town and the White Mountains spread out across the water.
    highlights:
      - The town seen from the sea wall
      - Sunset from the bastion halfway along
    tips:
      - The stones are uneven and unfenced; stay off in rough weather
  - id: chania-old-town
    name: Chania Old Town
    localName: Παλιά Πόλη
    category: neighbourhoods
    kind: street
    lat: 35.5168
    lon: 24.0150
    wide: true
    address: Around Theotokopoulou and Zampeliou
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      West of the harbour, the Topanas quarter is a knot of lanes where Venetian stone doorways
      carry Ottoman timber upper floors. Many of the mansions are now small hotels, and some
      roofless, bombed-out ones have become restaurants. Theotokopoulou and Angelou streets are the
      handsomest. The former Jewish quarter lies just to the south, and a climb up the Schiavo
      bastion shows how it all fits together.
    highlights:
      - Wooden balconies on Theotokopoulou
      - The Renieri Gate
    tips:
      - Walk it before 10:00, when the shops put out their racks
  - id: chania-archaeological-museum
    name: Archaeological Museum of Chania
    localName: Αρχαιολογικό Μουσείο Χανίων
    category: museums
    kind: museum
    lat: 35.5180
    lon: 24.0385
    address: Skra 15, Halepa
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 15
    hours: 'Apr-Oct Mo,We-Su 08:00-20:00; Nov-Mar Mo,We-Su 08:30-15:30; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://amch.gr
    description: >-
      The museum moved in 2022 from an old church in the centre to a bright new building in the
      suburb of Halepa. It follows western Crete from the Stone Age to the Romans, and is strongest
      on Minoan Kydonia, the town beneath modern Chania. Look for painted clay coffins, inscribed
      tablets, a herd of terracotta bulls and mosaic floors showing Dionysus.
    highlights:
      - The tiny Master Impression seal
      - The Roman mosaics
    tips:
      - It is a 25-minute walk east of the harbour, or a short bus ride
  - id: chania-maritime-museum
    name: Maritime Museum of Crete
    localName: Ναυτικό Μουσείο Κρήτης
    category: museums
    kind: museum
    lat: 35.5186
    lon: 24.0155
    address: Akti Kountourioti, Firkas Fortress
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 5
    hours: 'May-Oct Mo-Sa 09:00-17:00; Nov-Apr Mo-Sa 09:00-15:30'
    stepFree: partial
    website: https://mar-mus-crete.gr
    description: >-
      The red building at the harbour mouth is crammed with ship models, instruments and a large
      model of the town under Venetian rule. Upstairs, photographs and personal belongings tell the
      story of the German airborne invasion of 1941. It adjoins the Firkas fortress, where the
      Greek flag was raised in 1913 to mark the union of Crete with Greece.
    highlights:
      - The Battle of Crete rooms
      - The model of Venetian Chania
    tips:
      - The fortress walls next door have the closest view of the lighthouse
  - id: chania-splantzia
    name: Splantzia
    localName: Σπλάντζια
    category: food
    kind: restaurants
    lat: 35.5163
    lon: 24.0222
    wide: true
    address: Plateia 1821 and Daskalogianni
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '12:00-00:00'
    evening: true
    stepFree: partial
    description: >-
      The old Turkish quarter is where people from Chania go to eat. Café tables fill its square
      under a huge plane tree, beside a church that has a bell tower on one corner and a minaret on
      the other. In the surrounding lanes, small kitchens serve Cretan dishes such as dakos, wild
      greens and snails with rosemary, and the meal ends with free raki.
    highlights:
      - The church of Agios Nikolaos
      - Tables along Chatzimichali Daliani Street
    tips:
      - Order several plates to share, a few at a time
  - id: chania-saturday-market
    name: Saturday Street Market
    localName: Λαϊκή Αγορά
    category: food
    kind: market
    lat: 35.5160
    lon: 24.0248
    wide: true
    address: Minoos Street
    visitMinutes: 45
    popularity: 2
    paid: false
    hours: 'Sa 07:30-14:00'
    stepFree: partial
    description: >-
      On Saturday mornings growers from the villages set up along the eastern wall of the old town.
      Depending on the season there are oranges, avocados, cherries and heaps of wild greens, along
      with wheels of graviera cheese, thyme honey and home-made raki in plastic bottles. Prices are
      low and tastes are freely offered. On other weekdays the market moves to other
      neighbourhoods.
  - id: chania-sarpidona-street
    name: Sarpidona Street bars
    localName: Σαρπηδόνος
    category: nightlife
    kind: bars
    lat: 35.5182
    lon: 24.0225
    wide: true
    address: Sarpidonos and Akti Enoseos
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: '18:30-02:00'
    evening: true
    stepFree: partial
    description: >-
      Behind the Venetian shipyards at the quieter, eastern end of the harbour, a short pedestrian
      street and the quay beside it hold a cluster of bars used more by students and locals than by
      visitors. Tables fill the lane from about ten, and the music runs from rock to Cretan lyra.
      It carries on through the winter, when much of the western harbour shuts.
  - id: chania-leather-lane
    name: Leather Lane
    localName: Οδός Σκρύδλωφ
    aliases:
      - Stivanadika
    category: shopping
    kind: shops
    lat: 35.5148
    lon: 24.0185
    wide: true
    address: Skrydlof Street
    visitMinutes: 30
    popularity: 2
    paid: false
    hours: 'Mo-Sa 09:30-21:00'
    stepFree: full
    description: >-
      Skrydlof Street was the bootmakers' row, known for the knee-high black boots that Cretan
      mountain men still wear for dances and weddings. The narrow lane is now hung from end to end
      with sandals, belts and bags. Some are made on the island and many are not, so ask. The
      cathedral square is around the corner, and the knife makers are on Sifaka Street.
  - id: chania-etz-hayyim-synagogue
    name: Etz Hayyim Synagogue
    localName: Συναγωγή Ετζ Χαγίμ
    category: history
    kind: synagogue
    lat: 35.5158
    lon: 24.0166
    address: Parodos Kondylaki
    visitMinutes: 25
    popularity: 2
    paid: false
    hours: 'Mo-Th 10:00-17:00; Fr 10:00-15:00'
    website: https://www.etz-hayyim-hania.org
    description: >-
      The only surviving synagogue on Crete is a small Venetian building down an alley behind the
      harbour. Its congregation was arrested in 1944 and died when the ship deporting them was
      torpedoed, and the place lay derelict until it was restored in the 1990s. Volunteers show
      visitors the prayer hall, a spring-fed ritual bath and a courtyard with rabbis' graves.
      Donations are welcome.
  - id: chania-venizelos-graves
    name: Venizelos Graves
    localName: Τάφοι Βενιζέλων
    category: viewpoints
    kind: hill
    lat: 35.5250
    lon: 24.0560
    address: Profitis Ilias, Akrotiri
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Su 08:00-20:00'
    stepFree: partial
    description: >-
      Eleftherios Venizelos, the Cretan who was several times prime minister of Greece, chose to be
      buried on this hill east of town, where rebels had raised the Greek flag under naval
      bombardment in 1897. He and his son lie under plain slabs in a pine garden. Most people come
      for the view over Chania, the long bay and the mountains.
    highlights:
      - The view along the coast at sunset
      - The little church of Profitis Ilias
    tips:
      - It is ten minutes by taxi, and cafés nearby share the view
  - id: chania-nea-chora-beach
    name: Nea Chora Beach
    localName: Παραλία Νέας Χώρας
    category: beaches
    kind: beach
    lat: 35.5130
    lon: 24.0055
    wide: true
    address: Akti Papanikoli
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The town beach is a fifteen-minute walk west from the old harbour, past the swimming pool and
      a small fishing port. It is a modest curve of yellow sand, partly sheltered by rocks, with
      showers, cheap sunbeds and pensioners who swim all year. The row of fish tavernas across the
      road is among the best in Chania, and fills with families on Sundays.
    highlights:
      - A swim without needing a bus
      - Grilled fish on the front
    tips:
      - Waves build up when the north wind blows
  - id: chania-agioi-apostoloi-beach
    name: Agioi Apostoloi Beaches
    localName: Άγιοι Απόστολοι
    category: beaches
    kind: beach
    lat: 35.5145
    lon: 23.9790
    wide: true
    address: Agioi Apostoloi
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Four kilometres west of town, a low headland with a white chapel divides the shore into
      several sandy coves. The water is shallow and usually calm in at least one of them, whichever
      way the wind is blowing, which makes this the best choice near Chania for small children. A
      park of pines and eucalyptus behind gives free shade, and there are snack bars in season.
    highlights:
      - The sheltered western cove
      - The path around the chapel headland
    tips:
      - City buses take about 15 minutes
  - id: chania-stavros-beach
    name: Stavros Beach
    localName: Παραλία Σταυρού
    category: beaches
    kind: beach
    lat: 35.5915
    lon: 24.0955
    wide: true
    address: Stavros, Akrotiri
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      At the tip of the Akrotiri peninsula, an almost circular lagoon of pale, shallow water lies
      under a bare, steep mountain. This is where Anthony Quinn danced at the end of Zorba the
      Greek in 1964, and the scene has changed little beyond a few tavernas and sunbeds. A second,
      rougher beach around the corner has more space when the lagoon is full.
    highlights:
      - The lagoon under Zorba's mountain
      - The ancient quarry on the shore
    tips:
      - Buses are few, so note the time of the last one back
  - id: chania-balos-lagoon
    name: Balos Lagoon
    localName: Μπάλος
    category: beaches
    kind: beach
    lat: 35.5810
    lon: 23.5900
    wide: true
    address: Gramvousa peninsula, Kissamos
    visitMinutes: 240
    popularity: 4
    paid: true
    price: 1
    hours: 'May-Oct Mo-Su 08:00-19:00'
    stepFree: none
    description: >-
      White and faintly pink sand encloses a knee-deep turquoise lagoon at the wild north-western
      tip of Crete. Reaching it takes most of a day: either a boat from Kissamos, which usually
      also calls at the Venetian fort on Gramvousa island, or a rough dirt road and a steep walk
      down. It is crowded at midday in summer, and there is almost no shade.
    highlights:
      - The view from the path above
      - The fort on Gramvousa
    tips:
      - The price is the local entry charge; the boat costs much more
      - Hire-car insurance seldom covers the dirt road
  - id: chania-samaria-gorge
    name: Samaria Gorge
    localName: Φαράγγι της Σαμαριάς
    category: nature
    kind: hill
    lat: 35.3080
    lon: 23.9185
    wide: true
    address: Xyloskalo, Omalos
    visitMinutes: 360
    popularity: 4
    paid: true
    price: 10
    hours: 'May-Oct Mo-Su 07:00-18:00'
    stepFree: none
    website: https://www.samaria.gr
    description: >-
      This walk of sixteen kilometres drops from the Omalos plateau, at about 1,230 metres, through
      cypress forest and an abandoned village to the Libyan Sea. Near the end the cliffs close to a
      few metres apart. It is stony, hard on the knees and one-way: from Agia Roumeli you take the
      afternoon ferry and then a bus, returning to Chania after a very long day.
    highlights:
      - The narrows known as the Iron Gates
      - Wild goats at Samaria village
    tips:
      - Take the first bus and wear proper shoes; late starters are turned back
      - It closes at short notice for rain or heat
  - id: chania-agia-triada-monastery
    name: Agia Triada Monastery
    localName: Μονή Αγίας Τριάδας
    category: architecture
    kind: church
    lat: 35.5607
    lon: 24.1350
    address: Akrotiri peninsula
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 3
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      An avenue of cypresses leads through olive groves to this apricot-coloured monastery, built
      in the seventeenth century by two brothers from a Venetian-Cretan family. The domed church
      has a Renaissance front and stands in a courtyard of orange trees and cats. The monks make
      wine and olive oil, which you can taste in the cellar. It is close to the airport; cover
      shoulders and knees.
