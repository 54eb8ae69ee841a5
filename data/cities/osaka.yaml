id: osaka
name: Osaka
countryCode: JP
lat: 34.6800
lon: 135.5030
timeZone: Asia/Tokyo
summary: A loud, friendly merchant city that people visit to eat, with neon canals, a great castle and big family attractions on the bay.
signatureId: osaka-castle
roomPrices: { backpacker: 7000, comfort: 17000, luxury: 65000 }
districts:
  - { name: Namba, lat: 34.6660, lon: 135.5010 }
  - { name: Umeda, lat: 34.7025, lon: 135.4980 }
  - { name: Shinsaibashi, lat: 34.6745, lon: 135.5005 }
  - { name: Tennoji, lat: 34.6470, lon: 135.5135 }
  - { name: Nakanoshima, lat: 34.6930, lon: 135.4960 }
  - { name: Honmachi, lat: 34.6830, lon: 135.5000 }
attractions:
  - id: osaka-castle
    name: Osaka Castle
    localName: 大阪城
    category: history
    kind: castle
    lat: 34.6873
    lon: 135.5259
    address: 1-1 Osakajo, Chuo
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 1200
    hours: '09:00-18:00; Dec 28-31,Jan 01 off'
    stepFree: partial
    website: https://www.osakacastle.net
    description: >-
      Toyotomi Hideyoshi began this fortress in 1583 as the base from which he unified Japan. The
      wide moats and colossal granite walls are the work of the Tokugawa, who destroyed his heirs,
      and the white, green and gold keep is a concrete reconstruction of 1931. Inside is a modern
      history museum with a viewing deck on top. The outside, which is free, is the better half.
    highlights:
      - The top-floor view
      - The giant Octopus Stone at Sakuramon gate
      - The screen painting of the 1615 siege
    tips:
      - Buy online to skip the ticket queue
      - Allow 20 minutes to walk in from any station
    wikidata: Q321242
  - id: osaka-dotonbori
    name: Dotonbori
    localName: 道頓堀
    aliases:
      - Glico sign
    category: food
    kind: restaurants
    lat: 34.6687
    lon: 135.5013
    wide: true
    address: Dotonbori, Chuo
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '11:00-24:00'
    evening: true
    stepFree: full
    description: >-
      A giant mechanical crab, a pufferfish lantern and the Glico running man hang over this canal
      and the street beside it, once the city's theatre district. Stalls turn out octopus
      dumplings by the thousand, and restaurants serve okonomiyaki pancakes and ramen until late.
      It is brash, packed and aimed squarely at visitors, but an evening here is what most people
      come to Osaka for.
    highlights:
      - The Glico sign from Ebisu Bridge
      - Takoyaki hot from the griddle
      - A short canal cruise
    tips:
      - Go after dark, when the signs are lit
      - Queues are shorter a street or two back
  - id: osaka-kuromon-market
    name: Kuromon Market
    localName: 黒門市場
    aliases:
      - Kuromon Ichiba
    category: food
    kind: market
    lat: 34.6654
    lon: 135.5069
    wide: true
    address: 2 Nipponbashi, Chuo
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '09:00-17:00'
    stepFree: full
    website: https://kuromon.com
    description: >-
      Osaka's cooks have bought fish in this covered street for about two hundred years, and
      pufferfish is still a winter speciality. Many of its 150 or so shops now cook for visitors,
      grilling scallops, crab legs and marbled beef to eat on the spot. The quality can be high
      and so can the prices, so walk the whole length before choosing your lunch.
    highlights:
      - Fresh-cut tuna
      - Grilled scallops in the shell
    tips:
      - Confirm the price before ordering crab or beef
      - Some shops close on Sundays
  - id: osaka-shinsekai
    name: Shinsekai
    localName: 新世界
    category: neighbourhoods
    kind: street
    lat: 34.6520
    lon: 135.5061
    wide: true
    address: Ebisuhigashi, Naniwa
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '10:00-22:00'
    stepFree: full
    description: >-
      The New World was laid out in 1912, half modelled on Paris and half on Coney Island, then
      left to fade for decades. Today its streets are a gaudy jumble of oversized signs, shooting
      galleries and statues of Billiken, a grinning good-luck god. The thing to eat is kushikatsu,
      breaded skewers of meat and vegetables. Narrow Janjan Yokocho keeps most of the old
      working-class character.
    highlights:
      - Kushikatsu skewers
      - Janjan Yokocho arcade
    tips:
      - Never dip a skewer twice in a shared pot of sauce
  - id: osaka-tsutenkaku
    name: Tsutenkaku
    localName: 通天閣
    category: viewpoints
    kind: tower
    lat: 34.6525
    lon: 135.5063
    address: 1-18-6 Ebisuhigashi, Naniwa
    visitMinutes: 45
    popularity: 3
    paid: true
    price: 1200
    hours: '10:00-20:00'
    stepFree: partial
    website: https://www.tsutenkaku.co.jp
    description: >-
      The steel tower over Shinsekai was rebuilt by local people in 1956, after the original was
      damaged by fire and scrapped in the war. At just over 100 metres it is no giant, and the
      appeal is its cheerful kitsch: a gold-painted observation room, floors of sweet shops and a
      Billiken statue whose feet you rub for luck. A tube slide spirals round the base.
    highlights:
      - The golden Billiken
      - The Tower Slider
    tips:
      - Reserve a time at weekends
      - The slide and open-air deck cost extra
  - id: osaka-umeda-sky-building
    name: Umeda Sky Building
    localName: 梅田スカイビル
    aliases:
      - Floating Garden Observatory
    category: viewpoints
    kind: skyscraper
    lat: 34.7054
    lon: 135.4903
    address: 1-1-88 Oyodonaka, Kita
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 2000
    hours: '09:30-22:30'
    stepFree: partial
    website: https://www.skybldg.co.jp
    description: >-
      Two glass towers are joined at the top by a platform with a great round hole in it, designed
      by Hiroshi Hara and finished in 1993. You reach it on an escalator slung across the gap,
      then step on to an open ring 173 metres above the street. The view follows the Yodo River
      and its bridges to the bay, and is best at sunset.
    highlights:
      - The mid-air escalators
      - The open rooftop ring
    tips:
      - Allow 15 minutes on foot from Osaka Station
      - The roof closes in high wind
  - id: osaka-aquarium
    name: Osaka Aquarium Kaiyukan
    localName: 海遊館
    category: family
    kind: aquarium
    lat: 34.6545
    lon: 135.4289
    address: 1-1-10 Kaigandori, Minato
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 2700
    hours: '10:00-20:00'
    stepFree: full
    website: https://www.kaiyukan.com
    description: >-
      A ramp spirals down from the eighth floor around a tank nine metres deep, so you meet its
      whale sharks and rays again and again at different depths. The surrounding tanks follow the
      rim of the Pacific, with otters, penguins, seals and giant spider crabs. It is among the
      best aquariums anywhere and a sound plan for a wet day, if you can bear some crowding.
    highlights:
      - Whale sharks in the Pacific tank
      - The darkened jellyfish gallery
    tips:
      - Book a timed ticket; prices vary by date
      - It is quieter after 17:00
  - id: osaka-universal-studios
    name: Universal Studios Japan
    localName: ユニバーサル・スタジオ・ジャパン
    aliases:
      - USJ
      - Super Nintendo World
    category: family
    kind: funfair
    lat: 34.6655
    lon: 135.4324
    wide: true
    address: 2-1-33 Sakurajima, Konohana
    visitMinutes: 480
    popularity: 5
    paid: true
    price: 9900
    hours: '09:00-19:00'
    stepFree: partial
    website: https://www.usj.co.jp
    description: >-
      The main draw at this bayside theme park is Super Nintendo World, a life-size Mario
      landscape of moving blocks and green pipes, with Mario Kart and Donkey Kong rides. There is
      also Hogwarts with its snowy village, a Minions area and a coaster that carries you face
      down. It is one of the busiest parks in the world, so a good day takes some planning.
    highlights:
      - Super Nintendo World
      - The Wizarding World of Harry Potter
      - The Flying Dinosaur
    tips:
      - Hours and prices change daily, and gates often open early
      - Nintendo World may need a timed entry from the app or an Express Pass
  - id: osaka-shitenno-ji
    name: Shitenno-ji
    localName: 四天王寺
    aliases:
      - Shitennoji
    category: history
    kind: pagoda
    lat: 34.6539
    lon: 135.5165
    address: 1-11-18 Shitennoji, Tennoji
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 500
    hours: 'Apr-Sep 08:30-16:30; Oct-Mar 08:30-16:00'
    stepFree: partial
    website: https://www.shitennoji.or.jp
    description: >-
      Prince Shotoku founded this temple in 593, when Buddhism was new to Japan. It has burnt many
      times and the central buildings are 1960s concrete, but they follow the original plan, with
      gate, pagoda and main hall in one line inside a cloister. Unusually, you may climb the
      pagoda. The outer grounds, with their turtle pond, are busy with local people praying for
      their dead.
    highlights:
      - The five-storey pagoda
      - The stone torii of 1294
    tips:
      - A flea market is held on the 21st and 22nd of each month
  - id: osaka-sumiyoshi-taisha
    name: Sumiyoshi Taisha
    localName: 住吉大社
    category: history
    kind: shrine
    lat: 34.6125
    lon: 135.4929
    address: 2-9-89 Sumiyoshi, Sumiyoshi
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Apr-Sep 06:00-17:00; Oct-Mar 06:30-17:00'
    stepFree: partial
    website: https://www.sumiyoshitaisha.net
    description: >-
      Sailors and merchants have prayed at Osaka's chief shrine since the sea came almost to its
      gate. The four main halls are in a straight-roofed style that predates Buddhist influence
      from the mainland, and hundreds of stone lanterns given by trading guilds stand about the
      grounds. You enter over a red bridge so steeply arched that it needs steps. Foreign visitors
      are comparatively few.
    highlights:
      - Sorihashi arched bridge
      - The four main halls
    tips:
      - Ride the old Hankai tram from Tennoji to the gate
    wikidata: Q705949
  - id: osaka-shinsaibashi
    name: Shinsaibashi-suji
    localName: 心斎橋筋商店街
    category: shopping
    kind: shops
    lat: 34.6722
    lon: 135.5014
    wide: true
    address: Shinsaibashisuji, Chuo
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '11:00-20:00'
    stepFree: full
    website: https://www.shinsaibashi.or.jp
    description: >-
      Osaka's main shopping arcade runs for about 600 metres north from the Dotonbori canal,
      roofed all the way and always flowing with people. Chemists and fashion chains dominate,
      with a few old tea and kimono shops holding on between them. Look into the Daimaru
      department store for its restored Art Deco detail, then cross Midosuji avenue for the
      second-hand clothes and record shops of Amerikamura.
    highlights:
      - Daimaru's ground-floor ceilings
      - Triangle Park in Amerikamura
    tips:
      - Walk south in late afternoon to reach Dotonbori as the lights come on
  - id: osaka-hozenji-yokocho
    name: Hozenji Yokocho
    localName: 法善寺横丁
    category: neighbourhoods
    kind: street
    lat: 34.6680
    lon: 135.5026
    address: 1 Namba, Chuo
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      One block from the din of Dotonbori, two flagstoned lanes of small counter restaurants keep
      the look of the old entertainment quarter. Beside them is the tiny Hozen-ji temple, where
      worshippers ladle water over a statue of the fierce deity Fudo as they make a wish. Decades
      of splashing have covered him entirely in thick green moss. It takes minutes to see and is
      best by lantern light.
    highlights:
      - The moss-covered Fudo statue
      - Sweet red bean soup at Meoto Zenzai
    tips:
      - The restaurants are small, so book for dinner
  - id: osaka-ura-namba
    name: Ura-Namba
    localName: 裏なんば
    category: nightlife
    kind: bars
    lat: 34.6645
    lon: 135.5045
    wide: true
    address: Nanba Sennichimae, Chuo
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '17:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      The name means behind Namba, and covers the back streets between the station and Kuromon
      Market, where young owners have opened scores of standing bars and small taverns. People
      have one drink and a plate of sashimi or grilled offal, then go next door. Prices are lower
      than in Dotonbori and the customers more local, and it is easy to fall into conversation.
    highlights:
      - Standing sake bars
      - The lanes around the Doguyasuji kitchenware arcade
    tips:
      - Carry cash and go in twos or threes
  - id: osaka-abeno-harukas
    name: Abeno Harukas
    localName: あべのハルカス
    aliases:
      - Harukas 300
    category: viewpoints
    kind: skyscraper
    lat: 34.6460
    lon: 135.5134
    address: 1-1-43 Abenosuji, Abeno
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 2000
    hours: '09:00-22:00'
    stepFree: full
    website: https://www.abenoharukas-300.jp
    description: >-
      Osaka's tallest building rises 300 metres above Tennoji, and was the highest skyscraper in
      Japan from 2014 until 2023. The top three floors form an observatory with floor-to-ceiling
      glass all the way round and an open-air courtyard in the middle. On a clear day you can pick
      out the castle, the bay and the mountains behind Kobe. It is usually less crowded than
      Umeda's deck.
    highlights:
      - The glass corridor on the 60th floor
      - Sunset over Osaka Bay
    tips:
      - The garden terrace on the 16th floor is free
  - id: osaka-museum-of-history
    name: Osaka Museum of History
    localName: 大阪歴史博物館
    category: museums
    kind: museum
    lat: 34.6827
    lon: 135.5208
    address: 4-1-32 Otemae, Chuo
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 600
    hours: 'Mo,We-Su 09:30-17:00; Dec 28-31,Jan 01-04 off'
    stepFree: full
    website: https://www.osakamushis.jp
    description: >-
      You start on the tenth floor, among the red pillars of a recreated eighth-century palace
      hall whose real foundations lie outside, and work down through the canal city of rice
      merchants to a full-size shopping street of the 1920s. Models do most of the telling, which
      helps where English is thin. The landings have one of the best views of the castle across
      the road.
    wikidata: Q11261312
  - id: osaka-namba-yasaka-shrine
    name: Namba Yasaka Shrine
    localName: 難波八阪神社
    aliases:
      - Lion head shrine
    category: architecture
    kind: shrine
    lat: 34.6615
    lon: 135.4967
    address: 2-9-19 Motomachi, Naniwa
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '06:30-17:00'
    stepFree: partial
    description: >-
      A lion's head twelve metres high, with gold teeth and wide-open jaws, fills one side of this
      small neighbourhood shrine. Built in the 1970s, it is really a stage for festival music and
      dance, and is said to swallow bad luck, which brings students before their exams. There is
      little else to see, but it is only a short walk from Namba station.
    highlights:
      - The lion-head stage
      - Lion-shaped charms
    tips:
      - Come early for a photograph without a queue
  - id: osaka-nakanoshima
    name: Nakanoshima
    localName: 中之島
    aliases:
      - Osaka City Central Public Hall
    category: architecture
    kind: building
    lat: 34.6935
    lon: 135.5040
    wide: true
    address: Nakanoshima, Kita
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      This long, thin island between two rivers was lined with feudal rice warehouses and later
      became the city's civic centre. Its eastern half makes a pleasant walk past the old Bank of
      Japan branch, the domed library of 1904 and the red-brick Central Public Hall of 1918,
      ending in a rose garden. Museums of ceramics and modern art give you somewhere to go if it
      rains.
