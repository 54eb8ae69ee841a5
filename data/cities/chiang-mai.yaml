id: chiang-mai
name: Chiang Mai
countryCode: TH
lat: 18.7883
lon: 98.9853
timeZone: Asia/Bangkok
summary: The easy-going old capital of the north, with a moated centre full of teak temples, night markets and a sacred mountain behind.
signatureId: chiang-mai-doi-suthep
roomPrices: { backpacker: 500, comfort: 1600, luxury: 8000 }
districts:
  - { name: Old City, lat: 18.7883, lon: 98.9853 }
  - { name: Nimman, lat: 18.7990, lon: 98.9680 }
  - { name: Night Bazaar, lat: 18.7850, lon: 99.0000 }
  - { name: Wat Ket, lat: 18.7910, lon: 99.0040 }
  - { name: Santitham, lat: 18.8040, lon: 98.9800 }
  - { name: Wua Lai, lat: 18.7780, lon: 98.9850 }
attractions:
  - id: chiang-mai-doi-suthep
    name: Wat Phra That Doi Suthep
    localName: วัดพระธาตุดอยสุเทพ
    aliases:
      - Doi Suthep
    category: history
    kind: pagoda
    lat: 18.8049
    lon: 98.9216
    address: Doi Suthep mountain, Suthep
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 50
    hours: '06:00-20:00'
    stepFree: partial
    description: >-
      The north's holiest temple stands about a thousand metres up the mountain west of town, on
      the spot where a white elephant carrying a relic is said to have stopped and died. A
      staircase of some 300 steps, flanked by tiled serpents, leads to a cloister where pilgrims
      circle a blazing gold stupa. From the terrace you see the whole valley, unless spring smoke
      hides it.
    highlights:
      - The golden stupa
      - The naga staircase
      - The view over Chiang Mai
    tips:
      - Shared red trucks leave from near the zoo and take about 30 minutes
      - A lift avoids the steps; cover shoulders and knees
  - id: chiang-mai-wat-chedi-luang
    name: Wat Chedi Luang
    localName: วัดเจดีย์หลวง
    category: history
    kind: ruins
    lat: 18.7870
    lon: 98.9866
    address: 103 Phra Pokklao Road
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 50
    hours: '06:00-22:00'
    stepFree: partial
    description: >-
      The huge brick stupa at the centre of the old city stood about 80 metres high until its top
      fell, probably in an earthquake in 1545. Even broken it dominates the quarter, with stone
      elephants along one ledge and serpents guarding its stairs. The Emerald Buddha, now in
      Bangkok, once sat in its eastern niche. Student monks wait at tables nearby to talk with
      visitors.
    highlights:
      - The ruined stupa
      - Monk chat under the trees
      - The towering gum tree by the city pillar
    tips:
      - Women are not admitted to the city pillar shrine
      - It is floodlit and cooler after dark
  - id: chiang-mai-wat-phra-singh
    name: Wat Phra Singh
    localName: วัดพระสิงห์
    category: history
    kind: temple
    lat: 18.7885
    lon: 98.9814
    address: 2 Sam Lan Road
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 50
    hours: '07:00-18:00'
    stepFree: partial
    description: >-
      Founded in 1345, the most revered temple within the moat closes the west end of the main
      street. Walk past the big modern hall to the small Wihan Lai Kham, a perfect example of
      northern style with low, layered roofs and gold stencilling. It shelters the Phra Singh
      Buddha and 19th-century murals full of everyday life: gossiping women, tattooed men and
      Burmese princes.
    highlights:
      - Murals in the Wihan Lai Kham
      - The raised scripture library
      - The gilded stupa
    tips:
      - Come early, when the light is on the façades
  - id: chiang-mai-wat-chiang-man
    name: Wat Chiang Man
    localName: วัดเชียงมั่น
    category: history
    kind: temple
    lat: 18.7938
    lon: 98.9893
    address: 171 Ratchaphakhinai Road
    visitMinutes: 30
    popularity: 3
    paid: false
    hours: '08:00-17:00'
    stepFree: partial
    description: >-
      King Mangrai is said to have camped here while he laid out his new city in 1296, which makes
      this its oldest temple. At the back, fifteen stucco elephants seem to carry a gold-topped
      stupa on their backs. The smaller hall guards two tiny, ancient Buddhas, one of crystal and
      one of stone, credited with bringing rain. The lawns are quiet even in high season.
    highlights:
      - The elephant stupa
      - The Crystal Buddha
    tips:
      - Look for the red and gold murals of the city's founding in the main hall
  - id: chiang-mai-tha-phae-gate
    name: Tha Phae Gate
    localName: ประตูท่าแพ
    category: history
    kind: gate
    lat: 18.7877
    lon: 98.9933
    address: Tha Phae Road at Mun Mueang Road
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The east gate of the old city faced the river landing, and traders entered this way for
      centuries. What you see is a 1980s reconstruction in brick, with a stretch of battlemented
      wall beside the moat. It matters mainly as the town's meeting point: the square in front
      hosts buskers, festival parades and the fiercest water fights of Songkran each April.
    highlights:
      - The wall and moat
      - The start of the Sunday market
    tips:
      - Do not pay to feed the pigeons, which is banned
  - id: chiang-mai-sunday-walking-street
    name: Sunday Walking Street
    localName: ถนนคนเดินท่าแพ
    aliases:
      - Sunday Night Market
    category: shopping
    kind: market
    lat: 18.7881
    lon: 98.9890
    wide: true
    address: Ratchadamnoen Road
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Su 17:00-22:30'
    evening: true
    stepFree: partial
    description: >-
      Every Sunday evening the old city's main street closes to traffic and fills with a kilometre
      of stalls selling indigo cotton, woodwork, silver and paper lamps, much of it made locally.
      Temple courtyards along the way become food courts, and blind musicians play in the middle
      of the road. It is the best of the city's markets, and worth arranging your dates around.
    highlights:
      - Food stalls in the temple yards
      - Hand-woven textiles
    tips:
      - Arrive at 17:00, as by 19:30 you can barely move
      - Wua Lai Road has a similar market on Saturdays
  - id: chiang-mai-night-bazaar
    name: Chiang Mai Night Bazaar
    localName: เชียงใหม่ไนท์บาซาร์
    category: shopping
    kind: market
    lat: 18.7853
    lon: 99.0003
    wide: true
    address: Chang Khlan Road
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-23:30'
    evening: true
    stepFree: partial
    description: >-
      Stalls line both pavements of Chang Khlan Road every night, between the old city and the
      river, and spill into a series of covered arcades. The goods are mostly standard souvenirs,
      T-shirts and copied brands, with portrait painters and a few real craft dealers indoors. It
      is less charming than the weekend markets, but the food courts, live music and foot massages
      make an easy evening.
    highlights:
      - The Anusarn and Kalare food courts
      - Portrait artists at work
    tips:
      - Bargain politely, as first prices are high
  - id: chiang-mai-warorot-market
    name: Warorot Market
    localName: ตลาดวโรรส
    aliases:
      - Kad Luang
    category: food
    kind: market
    lat: 18.7902
    lon: 99.0005
    address: Wichayanon Road
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '06:00-18:00'
    stepFree: partial
    description: >-
      Chiang Mai's own people shop at this three-storey market in the Chinese quarter by the Ping
      River. The ground floor is piled with northern specialities, above all herb-packed sai ua
      sausage, green chilli dip and pork crackling, along with tea and dried fruit. Upstairs are
      cheap clothes and fabric. Lanes outside lead to Hmong textile dealers and a riverside row of
      flower stalls.
    highlights:
      - Sai ua sausage with nam phrik num
      - The Ton Lamyai flower stalls
    tips:
      - Mornings are best, and prices are lower than at the night markets
  - id: chiang-mai-chang-phuak-market
    name: Chang Phuak Gate Night Market
    localName: ตลาดช้างเผือก
    aliases:
      - North Gate food market
    category: food
    kind: restaurants
    lat: 18.7961
    lon: 98.9853
    address: Mani Nopharat Road
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '17:00-23:00'
    evening: true
    stepFree: partial
    description: >-
      A line of food carts sets up each evening just outside the north gate, with steel tables
      squeezed between them and the ring road. The best-known sells stewed pork leg over rice,
      carved by a woman in a cowboy hat; others do stir-fried suki noodles, grilled skewers and
      fruit shakes. There are no souvenirs and no frills, just a very good dinner for little
      money.
    highlights:
      - Khao kha mu, stewed pork leg
      - Dry-fried suki
    tips:
      - Bring small notes
      - The North Gate jazz bar is just across the moat
  - id: chiang-mai-nimman
    name: Nimmanhaemin Road
    localName: ถนนนิมมานเหมินท์
    aliases:
      - Nimman
    category: neighbourhoods
    kind: cafe
    lat: 18.7990
    lon: 98.9677
    wide: true
    address: Nimmanhaemin Road, Suthep
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '09:00-23:00'
    stepFree: partial
    description: >-
      Between the old city and the university, the numbered lanes off this road are where Chiang
      Mai is young and fashionable. Cafés roast beans grown in the nearby hills and take their
      brewing very seriously, among design shops, galleries and restaurants full of students and
      laptop workers. The main road itself is choked with traffic, so turn off it at once and
      wander.
    highlights:
      - Northern Thai coffee
      - The brick arcades of One Nimman
    tips:
      - Come in late afternoon and stay for dinner
  - id: chiang-mai-riverside
    name: Ping Riverside
    localName: ริมแม่น้ำปิง
    aliases:
      - Wat Ket
    category: nightlife
    kind: music
    lat: 18.7900
    lon: 99.0040
    wide: true
    address: Charoen Rat Road, Wat Ket
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '18:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      Teak merchants and Chinese traders once lived along the east bank of the Ping, and their
      wooden shop-houses now hold galleries, restaurants and bars with decks over the water.
      Evenings begin with dinner and acoustic guitars and end with full bands playing Thai and
      Western favourites to tables of local regulars. It is more grown-up than the backpacker bars
      inside the moat.
    highlights:
      - Live bands north of Nawarat Bridge
      - The lit-up Iron Bridge
    tips:
      - Book a table by the water at weekends
  - id: chiang-mai-wat-umong
    name: Wat Umong
    localName: วัดอุโมงค์
    aliases:
      - Tunnel Temple
    category: history
    kind: cave
    lat: 18.7832
    lon: 98.9513
    address: 135 Moo 10, Suthep
    visitMinutes: 60
    popularity: 3
    paid: true
    hours: '06:00-18:00'
    stepFree: partial
    description: >-
      Brick tunnels run through a mound in the woods at the foot of Doi Suthep, built some seven
      centuries ago, the story goes, for a monk who liked to wander. Shrines glow at the ends of
      the passages and a weathered stupa stands on top. Around it is a working forest monastery,
      with a fish pond, roaming chickens and proverbs nailed to the trees.
    highlights:
      - The tunnels
      - A garden of broken Buddha heads
    tips:
      - Bring mosquito repellent, and arrange a ride back
  - id: chiang-mai-wat-pha-lat
    name: Wat Pha Lat
    localName: วัดผาลาด
    aliases:
      - Monk's Trail
    category: nature
    kind: waterfall
    lat: 18.7993
    lon: 98.9341
    address: Sriwichai Road, Suthep
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: '06:00-17:30'
    stepFree: none
    description: >-
      Pilgrims walking up to Doi Suthep used to rest at this small monastery in the forest, where
      a stream slides over bare rock between mossy shrines and Burmese-style guardian figures.
      There is almost no gold, and monks come here to meditate. You can stop by road on the way to
      the summit, or climb the Monk's Trail from behind the university in about 45 minutes.
    highlights:
      - The serpent stairway by the stream
      - The city glimpsed from the rocks
    tips:
      - The trail is slippery after rain and may carry a national park fee
      - Dress modestly even if you hike
  - id: chiang-mai-silver-temple
    name: Silver Temple
    localName: วัดศรีสุพรรณ
    aliases:
      - Wat Sri Suphan
    category: architecture
    kind: temple
    lat: 18.7787
    lon: 98.9836
    address: 100 Wua Lai Road
    visitMinutes: 30
    popularity: 3
    paid: true
    price: 50
    hours: '07:00-18:00'
    stepFree: partial
    description: >-
      The silversmiths of the Wua Lai quarter have covered their temple's ordination hall, inside
      and out, in hand-beaten metal panels, mostly aluminium with silver kept for the holiest
      parts. Scenes from the Buddha's lives sit beside zodiac signs and world capitals. Craftsmen
      tap away in a workshop in the yard. Women are not allowed inside the hall, though its
      exterior is the main sight.
    highlights:
      - The embossed outer walls
      - The metalworkers' studio
    tips:
      - On Saturdays it stays open, lit in colours, for the street market
  - id: chiang-mai-wat-suan-dok
    name: Wat Suan Dok
    localName: วัดสวนดอก
    category: history
    kind: pagoda
    lat: 18.7882
    lon: 98.9677
    address: 139 Suthep Road
    visitMinutes: 35
    popularity: 2
    paid: true
    hours: '06:00-20:00'
    stepFree: partial
    description: >-
      Built in a royal flower garden in the 1370s, this temple is known for the field of
      whitewashed shrines that hold the ashes of Chiang Mai's ruling family. A tall, bell-shaped
      gold stupa rises behind them, with the mountain beyond, and the whole group glows near
      sunset. The prayer hall is unusually large and open-sided. A Buddhist university shares the
      grounds and runs meditation courses.
  - id: chiang-mai-lanna-folklife-museum
    name: Lanna Folklife Museum
    localName: พิพิธภัณฑ์พื้นถิ่นล้านนา
    category: museums
    kind: museum
    lat: 18.7903
    lon: 98.9884
    address: Phra Pokklao Road
    visitMinutes: 50
    popularity: 2
    paid: true
    price: 90
    hours: 'We-Su 08:30-16:30'
    stepFree: partial
    description: >-
      The white former courthouse opposite the Three Kings Monument explains the culture of Lanna,
      the northern kingdom that was long separate from Siam. Life-size scenes and small displays
      cover temple offerings, mural painting, weaving, lacquer and music, with clear English text.
      An hour here early in your stay helps you read what you see in the temples, and the rooms
      are air-conditioned.
