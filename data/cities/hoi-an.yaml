id: hoi-an
name: Hoi An
countryCode: VN
lat: 15.8794
lon: 108.3300
timeZone: Asia/Ho_Chi_Minh
summary: A small, lantern-lit trading port of yellow merchants' houses, with tailors, distinctive cooking and beaches a bicycle ride away through the rice fields.
signatureId: hoi-an-japanese-bridge
roomPrices: { backpacker: 350000, comfort: 1200000, luxury: 6500000 }
districts:
  - { name: Ancient Town, lat: 15.8780, lon: 108.3285 }
  - { name: An Hoi, lat: 15.8748, lon: 108.3245 }
  - { name: Cam Chau, lat: 15.8840, lon: 108.3450 }
  - { name: An Bang, lat: 15.9115, lon: 108.3400 }
  - { name: Cua Dai, lat: 15.8960, lon: 108.3660 }
  - { name: Cam Thanh, lat: 15.8770, lon: 108.3690 }
attractions:
  - id: hoi-an-ancient-town
    name: Hoi An Ancient Town
    localName: Phố cổ Hội An
    aliases:
      - Old Town
    category: neighbourhoods
    kind: street
    lat: 15.8770
    lon: 108.3285
    wide: true
    address: Tran Phu and Nguyen Thai Hoc streets
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 120000
    sharedTicket: hoi-an-ancient-town
    hours: '07:00-21:30'
    stepFree: partial
    description: >-
      Chinese, Japanese and European ships traded here from the 16th century until the river
      silted up, and the decline preserved some eight hundred old buildings. Three main streets of
      ochre walls and mossy tiled roofs run parallel to the quay, hung with bougainvillea and silk
      lanterns. Nearly every house is now a tailor, café or shop, yet the whole remains remarkably
      beautiful, above all early in the day.
    highlights:
      - Tran Phu Street before 08:00
      - The Bach Dang waterfront
      - Lanterns at dusk
    tips:
      - One ticket covers the streets and five of the historic buildings
      - Streets can flood in October and November
  - id: hoi-an-japanese-bridge
    name: Japanese Covered Bridge
    localName: Chùa Cầu
    aliases:
      - Chua Cau
    category: architecture
    kind: bridge
    lat: 15.8771
    lon: 108.3261
    address: West end of Tran Phu Street
    visitMinutes: 20
    popularity: 5
    paid: true
    price: 120000
    sharedTicket: hoi-an-ancient-town
    hours: '07:00-21:30'
    stepFree: partial
    description: >-
      Japanese merchants built this roofed wooden bridge around 1600 to link their quarter with
      the Chinese one, and a tiny temple was later added on its north side. Pairs of carved dogs
      and monkeys guard the ends. Only 18 metres long, it is the town's emblem and appears on the
      20,000 dong note. A thorough restoration, finished in 2024, left it looking brighter than in
      older photographs.
    highlights:
      - The dog and monkey guardians
      - The side view from the footbridge
    tips:
      - Entry is covered by the Ancient Town ticket
      - Come early to see it without a crowd
  - id: hoi-an-fujian-assembly-hall
    name: Fujian Assembly Hall
    localName: Hội quán Phúc Kiến
    aliases:
      - Phuc Kien Assembly Hall
    category: history
    kind: temple
    lat: 15.8778
    lon: 108.3307
    address: 46 Tran Phu Street
    visitMinutes: 35
    popularity: 4
    paid: true
    price: 120000
    sharedTicket: hoi-an-ancient-town
    hours: '07:00-17:30'
    stepFree: partial
    description: >-
      The grandest of the halls built by Hoi An's Chinese communities was both a club for
      merchants from Fujian and a temple to Thien Hau, protector of sailors. Beyond a pink triple
      gate and a courtyard of bonsai, great red coils of incense smoulder overhead, each with a
      family's prayer attached. Couples hoping for children visit the altar of the twelve midwives
      at the back.
    highlights:
      - The hanging incense coils
      - The model trading junk
    tips:
      - It uses one visit on the Ancient Town ticket
      - Cover shoulders and knees
  - id: hoi-an-cantonese-assembly-hall
    name: Cantonese Assembly Hall
    localName: Hội quán Quảng Đông
    aliases:
      - Quang Trieu Assembly Hall
    category: history
    kind: temple
    lat: 15.8773
    lon: 108.3267
    address: 176 Tran Phu Street
    visitMinutes: 25
    popularity: 3
    paid: true
    price: 120000
    sharedTicket: hoi-an-ancient-town
    hours: '07:30-17:30'
    stepFree: partial
    description: >-
      Traders from Guangdong had parts of this hall made in China and shipped here for assembly in
      the 19th century. Carved granite columns frame a courtyard where a dragon covered in broken
      pottery rears out of a fountain, and the main altar belongs to the red-faced general Quan
      Cong, patron of honest dealing. Many visitors miss the back garden and its even larger
      tangle of dragons.
    highlights:
      - The mosaic dragon fountain
      - The rear garden
    tips:
      - It uses one visit on the Ancient Town ticket
  - id: hoi-an-tan-ky-house
    name: Tan Ky Old House
    localName: Nhà cổ Tấn Ký
    category: history
    kind: building
    lat: 15.8764
    lon: 108.3277
    address: 101 Nguyen Thai Hoc Street
    visitMinutes: 25
    popularity: 4
    paid: true
    price: 120000
    sharedTicket: hoi-an-ancient-town
    hours: '08:30-17:30'
    stepFree: partial
    description: >-
      Seven generations of one merchant family have looked after this dark timber house, which
      runs from the shopping street at the front to the river at the back. Japanese-style beams,
      Chinese carving and a Vietnamese plan meet around a small light well. Look for the poems
      inlaid in mother-of-pearl, each brushstroke formed from birds, and the wall marked with the
      heights of past floods.
    highlights:
      - The bird-shaped calligraphy
      - The flood marks
    tips:
      - It uses one visit on the Ancient Town ticket
      - It is small, so wait for any tour group to leave
  - id: hoi-an-precious-heritage-museum
    name: Precious Heritage Museum
    localName: Bảo tàng Di sản Vô giá
    aliases:
      - Réhahn gallery
    category: museums
    kind: gallery
    lat: 15.8778
    lon: 108.3338
    address: 26 Phan Boi Chau Street
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: '08:00-20:00'
    stepFree: partial
    website: https://www.rehahnphotographer.com
    description: >-
      The French photographer Réhahn spent about a decade visiting all 54 of Vietnam's recognised
      ethnic groups, and shows the results in a colonial house east of the market. Large
      portraits, mostly of elders, hang beside the traditional costumes that their communities
      gave him, with the story of each meeting. Prints are for sale, but there is no pressure, and
      it is the best museum in town.
    highlights:
      - The original costumes
      - The room on indigo dyeing
    tips:
      - A good refuge from midday heat or rain
  - id: hoi-an-central-market
    name: Hoi An Central Market
    localName: Chợ Hội An
    category: food
    kind: market
    lat: 15.8771
    lon: 108.3315
    address: Tran Phu Street at Nguyen Hue Street
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '06:00-18:00'
    stepFree: partial
    description: >-
      Fish is landed at the river end of this market at dawn, and the lanes around it are soon
      heaped with herbs, fruit and fresh noodles under low tarpaulins. In the food hall on Tran
      Phu Street, rows of women cook the town's own dishes at numbered counters. Try cao lau,
      chewy noodles with roast pork and greens, which is rarely made properly anywhere else.
    highlights:
      - Cao lau and mi quang noodles
      - White rose dumplings
      - The early fish trade
    tips:
      - Food hall prices are posted; elsewhere, bargain
  - id: hoi-an-night-market
    name: Hoi An Night Market
    localName: Chợ đêm Hội An
    category: shopping
    kind: market
    lat: 15.8756
    lon: 108.3259
    wide: true
    address: An Hoi islet
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '17:30-22:00'
    evening: true
    stepFree: partial
    description: >-
      Across the footbridge from the old town, stalls open at dusk on An Hoi islet, the first of
      them glowing with hundreds of silk lanterns in every shape. The rest sell trinkets, grilled
      rice paper, banana pancakes and skewers. The shopping is ordinary apart from the lanterns,
      which fold flat for packing, but the colour and the walk along the lit river are the point.
    highlights:
      - The lantern stalls
      - Grilled rice paper with egg
    tips:
      - Sellers expect a small payment if you pose with their lanterns
  - id: hoi-an-lantern-boat-ride
    name: Hoai River Lantern Boats
    localName: Thuyền sông Hoài
    category: family
    kind: boat
    lat: 15.8759
    lon: 108.3272
    address: Bach Dang Street
    visitMinutes: 30
    popularity: 4
    paid: true
    price: 170000
    hours: '17:00-21:30'
    evening: true
    stepFree: none
    description: >-
      After sunset, scores of small wooden boats hung with coloured lanterns push off from both
      banks of the river in front of the old town. A rower takes you up and down for about twenty
      minutes, and you can set a paper candle afloat with a wish. The water gets as congested as
      the streets, but the reflections are lovely and children are enchanted.
    highlights:
      - The waterfront lit by lanterns
      - Full-moon nights, when electric lights are dimmed
    tips:
      - Buy at an official booth, where the price is fixed per boat
  - id: hoi-an-an-hoi-riverfront
    name: An Hoi Riverfront Bars
    localName: Phố Nguyễn Phúc Chu
    category: nightlife
    kind: bars
    lat: 15.8757
    lon: 108.3248
    wide: true
    address: Nguyen Phuc Chu Street, An Hoi
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      The old town goes to bed early, and whatever night life Hoi An has gathers on the opposite
      bank. A row of bars with balconies and pavement tables faces the yellow houses across the
      water, offering cover bands, pool tables and long happy hours. It starts gently, with
      families at dinner, and turns into a backpackers' strip after ten, when the day trippers
      have gone.
    highlights:
      - The old town seen from an upstairs balcony
      - Live bands
    tips:
      - Stick to beer or sealed drinks, and refuse free spirits
  - id: hoi-an-an-bang-beach
    name: An Bang Beach
    localName: Bãi biển An Bàng
    category: beaches
    kind: beach
    lat: 15.9140
    lon: 108.3400
    wide: true
    address: End of Hai Ba Trung Street
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Hoi An's main beach lies four kilometres north of town, a flat ride through rice fields.
      Thatched restaurants on the low dunes lend loungers to anyone who orders lunch, and the view
      runs from the Cham Islands round to the towers of Da Nang. Local families arrive to swim at
      dawn and dusk. The sea is calm from about March to September; winter storms narrow the sand.
    highlights:
      - Seafood at a beach restaurant
      - Round basket boats on the sand
    tips:
      - Walk a few minutes from the main entrance for more space
      - Swimming is often unsafe from October to February
  - id: hoi-an-cua-dai-beach
    name: Cua Dai Beach
    localName: Bãi biển Cửa Đại
    category: beaches
    kind: beach
    lat: 15.8985
    lon: 108.3660
    wide: true
    address: Au Co Street, Cua Dai
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      This palm-backed shore near the river mouth was the town's best-known beach until erosion
      carried much of it away in the 2010s. Offshore breakwaters and pumped sand have since
      brought stretches back, though its width changes from year to year. It is quieter than An
      Bang, with shade under the coconut trees and simple seafood places used mainly by Vietnamese
      families in the late afternoon.
    highlights:
      - Sunrise over the Cham Islands
      - The coconut grove
    tips:
      - Ask locally about the state of the sand before you set out
  - id: hoi-an-ha-my-beach
    name: Ha My Beach
    localName: Bãi biển Hà My
    category: beaches
    kind: beach
    lat: 15.9325
    lon: 108.3185
    wide: true
    address: Dien Duong, on the coast road to Da Nang
    visitMinutes: 150
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Three kilometres up the coast from An Bang, the same long strand becomes wider and much
      emptier. A few large resorts sit behind the casuarina trees, and the public entrance has a
      handful of family-run shacks grilling clams and squid. Fishermen still launch their basket
      boats here at first light. Come for a long walk and some quiet, and do not count on
      lifeguards.
  - id: hoi-an-tra-que-village
    name: Tra Que Vegetable Village
    localName: Làng rau Trà Quế
    category: food
    kind: garden
    lat: 15.9025
    lon: 108.3370
    wide: true
    address: Tra Que, Cam Ha
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 35000
    hours: '07:00-17:30'
    stepFree: partial
    description: >-
      The basil, mint and coriander that flavour Hoi An's cooking come from these neat plots
      between a river and a lagoon, fed with waterweed and tended by hand. Paths lead among the
      beds, where farmers will let you try the twin watering cans slung from a shoulder pole.
      Several families run cookery classes and garden restaurants. It lies halfway along the ride
      to An Bang Beach.
    highlights:
      - The herb beds in morning light
      - Tam huu rolls of pork, prawn and herbs
    tips:
      - Book cookery classes a day ahead
  - id: hoi-an-coconut-forest
    name: Bay Mau Coconut Forest
    localName: Rừng dừa Bảy Mẫu
    aliases:
      - Basket boats
      - Cam Thanh coconut village
    category: nature
    kind: boat
    lat: 15.8775
    lon: 108.3725
    wide: true
    address: Cam Thanh
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 150000
    hours: '07:30-17:00'
    stepFree: none
    description: >-
      Channels wind through a marsh of water coconut palms near the river mouth, which sheltered
      guerrillas during the wars. You tour it in a round bamboo basket boat, paddled by a
      villager, stopping to watch net-casting and boatmen spinning their craft at alarming speed.
      The main channel has become a floating karaoke party. It is silly fun, but ask for the back
      creeks if you want peace.
    highlights:
      - A basket boat ride under the palms
      - The boat-spinning display
    tips:
      - Early morning is quietest
      - Agree the price and length first, and carry small notes for tips
  - id: hoi-an-thanh-ha-pottery-village
    name: Thanh Ha Pottery Village
    localName: Làng gốm Thanh Hà
    category: shopping
    kind: shops
    lat: 15.8780
    lon: 108.2995
    wide: true
    address: Pham Phan Street, Thanh Ha
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 35000
    hours: '08:00-17:30'
    stepFree: partial
    description: >-
      Potters on this riverbank three kilometres west of town have made Hoi An's tiles, bricks and
      cooking pots for some five centuries. Along brick lanes, families demonstrate a wheel kept
      spinning by a helper's foot and invite you to throw a small bowl. Clay whistles shaped like
      zodiac animals are the usual souvenir. A separately ticketed terracotta park next door has
      models of world monuments.
  - id: hoi-an-my-son
    name: My Son Sanctuary
    localName: Thánh địa Mỹ Sơn
    category: history
    kind: ruins
    lat: 15.7640
    lon: 108.1240
    wide: true
    address: Duy Phu, Duy Xuyen
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 150000
    hours: '06:00-17:00'
    stepFree: partial
    website: https://disanvanhoamyson.vn
    description: >-
      The kings of Champa raised Hindu temples in this forested valley from the 4th century to the
      13th, in red brick fitted so closely that the joints hardly show. American bombing in 1969
      destroyed the finest tower, and craters remain among the twenty or so buildings still
      standing. It is far smaller than Angkor, but atmospheric under its ring of mountains, an
      hour's drive from town.
    highlights:
      - The towers of groups B, C and D
      - The Cham dance performance
    tips:
      - Leave early to beat the heat and coaches
      - Keep to the marked paths
