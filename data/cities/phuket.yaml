id: phuket
name: Phuket
countryCode: TH
lat: 7.8804
lon: 98.3523
timeZone: Asia/Bangkok
summary: Thailand's largest island has a west coast of sandy bays, a colourful old tin-trading town and boats to the limestone islands.
signatureId: phuket-big-buddha
roomPrices: { backpacker: 900, comfort: 3000, luxury: 14000 }
districts:
  - { name: Patong, lat: 7.8950, lon: 98.2990 }
  - { name: Kata, lat: 7.8210, lon: 98.3010 }
  - { name: Karon, lat: 7.8470, lon: 98.2960 }
  - { name: Old Town, lat: 7.8850, lon: 98.3880 }
  - { name: Kamala, lat: 7.9540, lon: 98.2840 }
  - { name: Bang Tao, lat: 7.9930, lon: 98.3020 }
  - { name: Rawai, lat: 7.7770, lon: 98.3250 }
attractions:
  - id: phuket-patong-beach
    name: Patong Beach
    localName: หาดป่าตอง
    category: beaches
    kind: beach
    lat: 7.8960
    lon: 98.2955
    wide: true
    address: Thawewong Road, Patong
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Phuket's busiest beach curves for nearly three kilometres in front of its biggest resort
      town. The sand is broad and soft, and everything is on hand: loungers, massages,
      parasailing, cold drinks and malls across the road. So are the crowds and the engine noise,
      and the water is less clear than elsewhere. Choose it for company and convenience, and the
      northern end for more space.
    highlights:
      - Sunset across the bay
      - The calmer north end
    tips:
      - Photograph any jet ski before hiring, as damage disputes are common
      - Never swim under red flags
  - id: phuket-kata-beach
    name: Kata Beach
    localName: หาดกะตะ
    category: beaches
    kind: beach
    lat: 7.8205
    lon: 98.2975
    wide: true
    address: Kata, Karon
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Green headlands enclose a kilometre and a half of pale sand, with little Crab Island lying
      offshore. From November to April the sea is calm and shelves gently, which suits children;
      in the monsoon months the south end becomes Phuket's main surf spot, with boards and lessons
      for hire. It strikes the best balance on the island between scenery and having lunch within
      reach.
    highlights:
      - Snorkelling by the southern rocks
      - Smaller Kata Noi, over the headland
    tips:
      - Rip currents are dangerous from May to October, so swim between the flags
  - id: phuket-karon-beach
    name: Karon Beach
    localName: หาดกะรน
    category: beaches
    kind: beach
    lat: 7.8440
    lon: 98.2935
    wide: true
    address: Karon Road, Karon
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      More than three kilometres long and almost straight, Karon has so much sand that it seldom
      feels full, even in January. The grains are fine enough to squeak underfoot. Hotels stand
      back behind the road and a grassy bank, leaving an open, rather shadeless shore that is good
      for long walks. Being exposed, it has some of the island's strongest currents in the wet
      season.
    highlights:
      - The squeaking sand
      - A sunset walk along the full length
    tips:
      - Hire an umbrella, as there are few trees
      - Stay out of the sea when red flags fly
  - id: phuket-nai-harn-beach
    name: Nai Harn Beach
    localName: หาดในหาน
    category: beaches
    kind: beach
    lat: 7.7755
    lon: 98.3055
    wide: true
    address: Nai Harn, Rawai
    visitMinutes: 180
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A monastery owns much of the land behind this deep bay near the island's southern tip, which
      has kept building to a minimum. Casuarina trees shade the back of the sand, yachts anchor
      offshore in winter and the water is usually very clear. People who live on Phuket often name
      it as their favourite. Simple restaurants cluster by the car park, beside a lake with a
      running path.
    highlights:
      - Clear water in the dry season
      - Rocky Ao Sane cove, just beyond
    tips:
      - The surf is rough from May to October
  - id: phuket-freedom-beach
    name: Freedom Beach
    localName: หาดฟรีดอม
    category: beaches
    kind: beach
    lat: 7.8750
    lon: 98.2757
    wide: true
    address: South-west of Patong
    visitMinutes: 180
    popularity: 3
    paid: true
    hours: '09:00-17:00'
    stepFree: none
    description: >-
      No road reaches this 300-metre strip of white sand below a forested slope, although Patong
      is just round the headland. Most people arrive by long-tail boat in the dry season; the
      alternative is a steep, rough footpath, for which a fee is usually collected. The reward is
      bright turquoise water with fish around the rocks at both ends, and no jet skis.
    highlights:
      - Snorkelling off the rocks
      - The boat ride from Patong
    tips:
      - Agree a pick-up time with your boatman
      - Bring water and cash
  - id: phuket-bang-tao-beach
    name: Bang Tao Beach
    localName: หาดบางเทา
    aliases:
      - Laguna
    category: beaches
    kind: beach
    lat: 7.9930
    lon: 98.2925
    wide: true
    address: Choeng Thale, Thalang
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      One of the island's longest beaches runs for about six kilometres in front of old tin
      workings, now flooded and landscaped as the Laguna resorts. The south has fishing boats and
      smart beach clubs, the middle belongs to hotel guests, and the north end at Layan is
      shallow, wooded and nearly empty. It suits those who want a long lunch by the sea more than
      a town behind it.
    highlights:
      - Beach clubs at sunset
      - The quiet Layan end
    tips:
      - Distances are long, so tell your driver which part you want
  - id: phuket-big-buddha
    name: Big Buddha
    localName: พระพุทธมิ่งมงคลเอกนาคคีรี
    category: viewpoints
    kind: monument
    lat: 7.8276
    lon: 98.3128
    address: Nakkerd Hill, Karon
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '09:00-18:00'
    stepFree: partial
    description: >-
      A seated Buddha 45 metres tall, clad in small tiles of white Burmese marble and paid for by
      donations, looks east from the top of the Nakkerd Hills. It can be seen from much of
      southern Phuket. The terraces give the island's widest view, over Chalong Bay on one side
      and Kata on the other. A winding six-kilometre road climbs to it from Chalong.
    highlights:
      - The view over Chalong Bay
      - The marble-tiled statue from the main stairs
    tips:
      - Access has been restricted at times since a landslide in 2024, so check before you go
      - Cover shoulders and knees, and do not feed the monkeys
  - id: phuket-wat-chalong
    name: Wat Chalong
    localName: วัดฉลอง
    category: history
    kind: temple
    lat: 7.8468
    lon: 98.3369
    address: 70 Chao Fa Tawan Tok Road, Chalong
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: '08:00-17:00'
    stepFree: partial
    description: >-
      Phuket's most important temple honours two abbots who rallied and nursed the islanders
      during a tin miners' uprising in 1876. Worshippers press gold leaf on to their statues and
      set off strings of firecrackers in a brick oven when a wish is granted, so expect sudden
      noise. The tall modern stupa holds a relic of the Buddha and can be climbed for a view of
      the grounds.
    highlights:
      - The three-storey stupa
      - The gold-leafed statues of the abbots
    tips:
      - Cover shoulders and knees, as beachwear is refused
  - id: phuket-old-town
    name: Phuket Old Town
    localName: ย่านเมืองเก่าภูเก็ต
    category: neighbourhoods
    kind: street
    lat: 7.8847
    lon: 98.3885
    wide: true
    address: Thalang Road, Phuket Town
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Tin made Phuket rich long before tourism, and Hokkien Chinese merchants spent the money on
      arcaded shop-houses and stuccoed mansions like those of Penang. Thalang, Dibuk and Krabi
      roads have been repainted in sweet-shop colours and filled with cafés, among surviving
      herbalists, fabric dealers and shrines. The local cooking, especially Hokkien noodles and
      braised pork, is reason enough to leave the beach.
    highlights:
      - Pastel Soi Romanee
      - The Shrine of the Serene Light
      - Mansions on Krabi Road
    tips:
      - Walk in the morning or after 16:00, when it is cooler
  - id: phuket-sunday-walking-street
    name: Sunday Walking Street
    localName: หลาดใหญ่
    aliases:
      - Lard Yai
    category: food
    kind: market
    lat: 7.8846
    lon: 98.3903
    wide: true
    address: Thalang Road, Phuket Town
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: 'Su 16:00-22:00'
    evening: true
    stepFree: partial
    description: >-
      Once a week Thalang Road is closed to cars and its shop-houses are lit in changing colours
      above a double row of stalls. Food is the strength, with southern Thai and Peranakan snacks
      such as fresh spring rolls, thin coconut pancakes and o-aew jelly over shaved ice. Local
      crafts and young buskers fill the gaps. The street is short, and by seven it is very
      crowded.
    highlights:
      - O-aew shaved ice
      - The illuminated shop-houses
    tips:
      - Come soon after it opens, and allow for traffic from the beaches
  - id: phuket-rawai-seafood-market
    name: Rawai Seafood Market
    localName: ตลาดปลาหาดราไวย์
    category: food
    kind: market
    lat: 7.7750
    lon: 98.3288
    address: By Rawai pier, Rawai
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '10:00-21:00'
    stepFree: partial
    description: >-
      Stalls beside Rawai pier, many run by the Urak Lawoi sea people whose village this is,
      display tubs of live prawns, crabs, clams and spiny lobsters. You choose and haggle, then
      carry the bag across the lane to a restaurant, which cooks it for a charge by weight. The
      shore here is a mooring for long-tail boats, so come for lunch rather than a swim.
    highlights:
      - Phuket lobster
      - Prawns grilled or fried with garlic
    tips:
      - Compare a few stalls and watch the scales
  - id: phuket-promthep-cape
    name: Promthep Cape
    localName: แหลมพรหมเทพ
    aliases:
      - Laem Phromthep
    category: viewpoints
    kind: lighthouse
    lat: 7.7620
    lon: 98.3053
    address: Rawai
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The southern tip of Phuket is a narrow, grassy spur dotted with sugar palms, pointing into
      the Andaman Sea. Coachloads line the wall at the top every evening for the island's
      best-known sunset, beside a lighthouse and a shrine ringed with model elephants. A rough
      path leads down along the ridge, and ten minutes on it leaves most of the crowd behind.
    highlights:
      - Sunset over the islets
      - The elephant shrine
    tips:
      - The sun sets between about 18:00 and 18:50 all year; arrive 45 minutes early
  - id: phuket-karon-viewpoint
    name: Karon Viewpoint
    localName: จุดชมวิวกะรน
    aliases:
      - Three Beaches Viewpoint
    category: viewpoints
    kind: hill
    lat: 7.7973
    lon: 98.3022
    address: Road 4233, between Kata and Nai Harn
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      From a pavilion on the hill road south of Kata you see three bays in a row, Kata Noi, Kata
      and Karon, each a white curve between forested points. It is the picture on half the
      island's postcards and takes only a few minutes, so treat it as a pause on the way to Nai
      Harn or Promthep Cape. Stalls in the car park sell coconuts.
    highlights:
      - The three bays
      - Crab Island off Kata
    tips:
      - The sea's colour is strongest before noon
  - id: phuket-bangla-road
    name: Bangla Road
    localName: ถนนบางลา
    aliases:
      - Soi Bangla
    category: nightlife
    kind: bars
    lat: 7.8934
    lon: 98.2985
    wide: true
    address: Bangla Road, Patong
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: full
    description: >-
      After dark this 400-metre street running back from Patong Beach closes to traffic and
      becomes a corridor of open-fronted beer bars, live bands, cabaret performers and very large
      clubs. Go-go bars fill the side alleys and the sex trade is in plain view. Plenty of couples
      and groups come just to stare and have one drink. It is relentless, and no place for
      children.
    highlights:
      - Live rock bands
      - Watching the crowd from a street-side bar
    tips:
      - Turn down touts for shows, and check prices before ordering
      - Do not pose with captive animals
  - id: phuket-phang-nga-bay
    name: Phang Nga Bay Boat Trip
    localName: อ่าวพังงา
    aliases:
      - James Bond Island
    category: nature
    kind: boat
    lat: 8.0686
    lon: 98.4437
    wide: true
    address: Boats from Ao Po pier, Thalang
    visitMinutes: 420
    popularity: 5
    paid: true
    price: 3000
    hours: '08:00-20:00'
    stepFree: none
    description: >-
      Sheer limestone towers stand out of the shallow green water north-east of Phuket, some
      hollow, with hidden lagoons that can be entered by canoe through caves when the tide is
      right. Day boats combine these with the stilt village of Ko Panyi and the much-photographed
      rock from The Man with the Golden Gun. The bay is sheltered, so trips run even in the
      monsoon.
    highlights:
      - Canoeing into the lagoons of Ko Panak and Ko Hong
      - James Bond Island
    tips:
      - Book a day or two ahead, and ask whether the park fee is included
      - Afternoon departures meet fewer boats
  - id: phuket-elephant-sanctuary
    name: Phuket Elephant Sanctuary
    category: family
    kind: zoo
    lat: 8.0270
    lon: 98.3940
    wide: true
    address: 100 Moo 2, Pa Khlok, Thalang
    visitMinutes: 210
    popularity: 3
    paid: true
    price: 3000
    hours: '09:30-17:00'
    stepFree: partial
    website: https://www.phuketelephantsanctuary.org
    description: >-
      Elderly elephants retired from logging and trekking camps live out their days on this
      forested land in the north-east of the island. There is no riding, bathing or performing;
      you hear each animal's history and watch from paths and a long raised walkway as they forage
      and wallow. It costs more than the roadside camps, and is the kinder way to see them.
    highlights:
      - The canopy walkway
      - Elephants bathing by themselves
    tips:
      - Visits are at fixed morning and afternoon times and must be booked
