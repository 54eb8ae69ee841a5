id: antalya
name: Antalya
countryCode: TR
lat: 36.8860
lon: 30.7050
timeZone: Europe/Istanbul
summary: A walled old harbour town on the Mediterranean cliffs, with long beaches on either side and Roman cities and waterfalls close by.
signatureId: antalya-hadrians-gate
roomPrices: { backpacker: 1800, comfort: 4800, luxury: 15000 }
districts:
  - { name: Kaleiçi, lat: 36.8838, lon: 30.7060 }
  - { name: Konyaaltı, lat: 36.8650, lon: 30.6370 }
  - { name: Lara, lat: 36.8540, lon: 30.8000 }
  - { name: Kundu, lat: 36.8580, lon: 30.8850 }
  - { name: Işıklar, lat: 36.8790, lon: 30.7110 }
  - { name: Şirinyalı, lat: 36.8640, lon: 30.7330 }
attractions:
  - id: antalya-kaleici
    name: Kaleiçi
    aliases:
      - Antalya Old Town
    category: neighbourhoods
    kind: street
    lat: 36.8838
    lon: 30.7062
    wide: true
    address: Hesapçı Sokak
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Antalya's old town is a tangle of lanes inside Roman walls, sloping down to the harbour. Its
      Ottoman houses, with overhanging wooden upper floors and pebble-paved courtyards full of
      orange trees, have mostly become small hotels and restaurants. The northern streets are thick
      with souvenir sellers; the southern half is quieter and better for wandering, with a mosque
      that was once a Byzantine church.
    highlights:
      - Hesapçı Sokak from the gate to the sea
      - The Şehzade Korkut Mosque
    tips:
      - Come early or after 17:00 in summer, and leave the car outside.
  - id: antalya-hadrians-gate
    name: Hadrian's Gate
    localName: Üçkapılar
    category: history
    kind: gate
    lat: 36.8853
    lon: 30.7086
    address: Atatürk Caddesi
    visitMinutes: 15
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Three marble arches were set into the city wall to honour the Emperor Hadrian's visit in AD
      130, and survived so well because they were later walled up for centuries. They still make
      the best entrance to the old town. Look up at the flowers carved in the coffered vaults, then
      down at the Roman paving, deeply grooved by cart wheels. The flanking towers are of different
      ages.
    highlights:
      - The carved ceilings of the arches
      - The wheel ruts in the central passage
    tips:
      - Morning sun lights the side facing the boulevard.
  - id: antalya-old-harbour
    name: Old Harbour
    localName: Kaleiçi Yat Limanı
    category: viewpoints
    kind: harbour
    lat: 36.8845
    lon: 30.7020
    address: İskele Caddesi
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This notch in the cliffs was the city's port from the second century BC until modern ships
      outgrew it. Fishing boats now share the quay with wooden excursion boats, some dressed up as
      pirate ships, which run along the coast to the Düden waterfall. Walk out on the breakwater to
      look back at the walls and red roofs, or across the bay to the mountains.
    highlights:
      - The view from the top of the glass lift
      - The breakwater at sunset
    tips:
      - Agree the price and length of a boat trip before boarding.
  - id: antalya-yivli-minaret
    name: Yivli Minaret Mosque
    localName: Yivli Minare Camii
    aliases:
      - Fluted Minaret
    category: architecture
    kind: mosque
    lat: 36.8866
    lon: 30.7045
    address: Cumhuriyet Caddesi, Kaleiçi
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-18:00'
    stepFree: partial
    description: >-
      The Seljuk sultan Alaeddin Keykubad raised this 38-metre minaret in the thirteenth century,
      and its eight brick flutes, once studded with turquoise tiles, have become the symbol of the
      city. The low six-domed mosque beside it rests on reused ancient columns. Around the same
      terrace stand two tombs and a former lodge of whirling dervishes, now a small museum. The old
      clock tower is a few steps away.
    highlights:
      - The minaret from Cumhuriyet Square
      - The dervish lodge
    tips:
      - Visit between prayers, with shoulders and knees covered.
  - id: antalya-konyaalti-beach
    name: Konyaaltı Beach
    localName: Konyaaltı Plajı
    category: beaches
    kind: beach
    lat: 36.8750
    lon: 30.6600
    wide: true
    address: Akdeniz Bulvarı
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Seven kilometres of grey pebbles curve west from the city cliffs towards the wall of the Bey
      Mountains. The water is very clear and gets deep within a few steps. Behind it runs a
      landscaped park with cycle paths, showers and cafés, used as much by residents as by
      visitors. Most of the shore is free, with loungers for hire, and the sea stays warm into
      November.
    highlights:
      - Swimming with the mountains ahead
      - The promenade in the evening
    tips:
      - Bring swimming shoes, as the stones get very hot.
  - id: antalya-lara-beach
    name: Lara Beach
    localName: Lara Plajı
    category: beaches
    kind: beach
    lat: 36.8490
    lon: 30.8350
    wide: true
    address: Lara Caddesi
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      East of the cliffs the shore turns to coarse, dark golden sand, and shelves more gently than
      at Konyaaltı, which makes it the better choice with children. The public section has
      lifeguards in season, a row of beach clubs and a pine wood where families light barbecues at
      weekends. Further along begin the giant themed resort hotels, whose stretches are kept for
      their guests.
    highlights:
      - Sand and shallow water
      - The sand sculpture park behind the beach
    tips:
      - Allow about 45 minutes by bus from the centre; the sea is calmest in the morning.
  - id: antalya-mermerli-beach
    name: Mermerli Beach
    localName: Mermerli Plajı
    category: beaches
    kind: beach
    lat: 36.8832
    lon: 30.7027
    address: Mermerli Banyo Sokak, Kaleiçi
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 600
    hours: 'May-Oct Mo-Su 09:00-19:00'
    stepFree: none
    description: >-
      The old town's only beach is a scrap of sand and shingle under the cliffs beside the harbour,
      reached by stairs through a restaurant. The fee covers a lounger, and they are packed edge to
      edge on the shore and on wooden decks. The water is clear and sheltered, with rocks to
      snorkel around. It suits a swim between sights more than a whole day.
    highlights:
      - Swimming below the old walls
      - The view across the gulf
    tips:
      - Arrive before 10:00 in July and August to get a place.
  - id: antalya-lower-duden-waterfall
    name: Lower Düden Waterfall
    localName: Aşağı Düden Şelalesi
    category: nature
    kind: waterfall
    lat: 36.8510
    lon: 30.7833
    address: Düden Park, Lara
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The Düden river ends by dropping about forty metres off the cliffs, directly into the
      Mediterranean. You watch from the railings of a free park, close enough to feel the spray and
      often with a rainbow below, while aircraft pass low overhead on their way to land. Boats from
      the Old Harbour give the view from beneath. The flow is strongest in winter and spring.
    highlights:
      - The clifftop viewpoint
      - The falls lit up after dark
    tips:
      - Buses to Lara stop nearby, so combine it with the beach.
  - id: antalya-upper-duden-waterfall
    name: Upper Düden Waterfall
    localName: Yukarı Düden Şelalesi
    category: nature
    kind: waterfall
    lat: 36.9645
    lon: 30.7267
    address: Şelale Mahallesi, Kepez
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 100
    hours: 'Mo-Su 09:00-18:00'
    stepFree: partial
    description: >-
      In the northern suburbs the same river that later falls into the sea tumbles into a green,
      ferny gorge shaded by plane trees. A tight spiral stair leads down into a dripping cave,
      where openings in the rock let you stand behind the curtain of water. Paths follow the rapids
      to picnic tables and pancake stalls. It is noticeably cooler than the city in summer.
    highlights:
      - The cave behind the falls
      - The riverside path
    tips:
      - The steps are slippery, so wear shoes that grip.
  - id: antalya-kursunlu-waterfall
    name: Kurşunlu Waterfall
    localName: Kurşunlu Şelalesi
    category: nature
    kind: waterfall
    lat: 37.0030
    lon: 30.8200
    address: Kurşunlu Nature Park, Aksu
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 120
    hours: 'Mo-Su 09:00-17:30'
    stepFree: none
    description: >-
      Gentler than either of the Düden falls, Kurşunlu spills in thin strands over a mossy ledge
      into a milky turquoise pool. It lies in a pine forest about twenty kilometres from the
      centre. A shaded trail passes an old water mill and follows a chain of smaller pools, with
      terrapins, freshwater crabs and dragonflies. Swimming is not allowed, and by late summer the
      flow can be slight.
    highlights:
      - The main pool
      - The trail downstream
    tips:
      - It pairs well with Perge if you have a car or taxi.
  - id: antalya-perge
    name: Perge
    localName: Perge Antik Kenti
    category: history
    kind: ruins
    lat: 36.9600
    lon: 30.8530
    wide: true
    address: Barbaros Mahallesi, Aksu
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 600
    hours: 'Apr-Oct Mo-Su 08:00-19:00; Nov-Mar Mo-Su 08:30-17:00'
    stepFree: partial
    website: https://muze.gov.tr
    description: >-
      One of the richest cities of Roman Pamphylia lies on the plain just beyond the airport, and
      St Paul preached in it. Enough stands to make its plan obvious: round gate towers, a market
      square, marble-lined baths and a long colonnaded street with a water channel down the middle.
      Outside the walls are a theatre and one of the best-preserved stadiums of the ancient world.
    highlights:
      - The colonnaded street and its fountain
      - The stadium
      - The theatre's carved stage
    tips:
      - Take the tram to Aksu, then a taxi or a half-hour walk.
      - There is almost no shade, so go early and carry water.
  - id: antalya-termessos
    name: Termessos
    localName: Termessos Antik Kenti
    category: history
    kind: ruins
    lat: 36.9825
    lon: 30.4645
    wide: true
    address: Güllük Dağı National Park
    visitMinutes: 210
    popularity: 3
    paid: true
    price: 200
    hours: 'Apr-Sep Mo-Su 08:00-18:00; Oct-Mar Mo-Su 08:30-16:30'
    stepFree: none
    website: https://muze.gov.tr
    description: >-
      Alexander the Great looked at this city, a thousand metres up in the Taurus Mountains, and
      decided not to besiege it. It has never been rebuilt or tidied. A rocky path climbs for half
      an hour through woods to a theatre on the lip of a gorge, then on to cisterns and a hillside
      of sarcophagi tipped over by earthquakes. You may have it almost to yourself.
    highlights:
      - The theatre facing the crag
      - The tomb of Alcetas
    tips:
      - You need a car or taxi, as the site is 9 km uphill from the main road.
      - Wear walking shoes and bring water.
  - id: antalya-karaalioglu-park
    name: Karaalioğlu Park
    localName: Karaalioğlu Parkı
    aliases:
      - Hıdırlık Tower
    category: viewpoints
    kind: park
    lat: 36.8795
    lon: 30.7060
    wide: true
    address: Kılınçarslan Mahallesi
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Just south of the old town, avenues of palms and pines lead to three broad terraces on the
      cliff edge. The whole gulf lies in front, with the mountains turning violet as the sun drops
      behind them, and half the city seems to come out to watch. At the northern corner stands the
      Hıdırlık Tower, a stout Roman drum that was probably built as a tomb.
    highlights:
      - Sunset from the terraces
      - The Hıdırlık Tower
    tips:
      - The tea gardens have the same view as the old town's bars for much less.
  - id: antalya-aquarium
    name: Antalya Aquarium
    localName: Antalya Akvaryum
    category: family
    kind: aquarium
    lat: 36.8793
    lon: 30.6606
    address: Dumlupınar Bulvarı 502
    visitMinutes: 100
    popularity: 3
    paid: true
    price: 2400
    hours: 'Mo-Su 10:00-19:00'
    stepFree: full
    website: https://www.antalyaaquarium.com
    description: >-
      About forty themed tanks lead to the main attraction, a walk-through tunnel 131 metres long
      where sharks and rays glide over a sunken aeroplane and ship. The same building, just behind
      Konyaaltı Beach, has a reptile house and a room of real snow, each at extra cost. It is
      expensive for its size, but useful with children on a wet day or in the worst afternoon heat.
    highlights:
      - The tunnel tank
      - The wrecked aeroplane
    tips:
      - Buy online, and check which extras the ticket includes.
  - id: antalya-doner-bazaar
    name: Döner Bazaar
    localName: Dönerciler Çarşısı
    category: food
    kind: restaurants
    lat: 36.8873
    lon: 30.7075
    wide: true
    address: Atatürk Caddesi and Cumhuriyet Caddesi
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Su 10:00-22:00'
    description: >-
      A cluster of kebab houses stands at the top corner of the old town, with more tables in the
      neighbouring lane under a canopy of coloured umbrellas. Besides döner, look for the local
      pairing of grilled şiş köfte and piyaz, a white bean salad that Antalya dresses with tahini.
      Waiters tout hard for custom, so read a priced menu before you sit down.
  - id: antalya-old-bazaar
    name: Old Bazaar
    aliases:
      - Kapalı Yol
    category: food
    kind: market
    lat: 36.8885
    lon: 30.7055
    wide: true
    address: Kazım Özalp Caddesi
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Sa 09:00-20:00'
    description: >-
      North of the clock tower, a pedestrian street and the lanes beside it make up the town's
      everyday bazaar. Past the football shirts and gold shops are sellers of spices, nuts and
      Turkish delight, and of the jams that Antalya makes from bitter orange peel, bergamot and
      even aubergine. Plain canteens feed the shopkeepers at midday. Try pumpkin in syrup with
      tahini and walnuts.
  - id: antalya-kaleici-bars
    name: Kaleiçi Bars
    category: nightlife
    kind: bars
    lat: 36.8845
    lon: 30.7068
    wide: true
    address: Around Hesapçı Sokak and Hıdırlık Sokak
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 19:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      After dark the lanes just inside Hadrian's Gate fill with tables, and the walled gardens of
      old houses turn into pubs and rakı taverns. Many have a live band playing Turkish rock or
      pop, and the crowd includes plenty of local students, so it carries on through the winter.
      Quieter terraces for a glass of wine line the cliff above the harbour.
    highlights:
      - Live music in a courtyard
      - Meze and rakı under the orange trees
    tips:
      - If you are sleeping in Kaleiçi, ask for a room away from these streets.
