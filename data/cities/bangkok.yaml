id: bangkok
name: Bangkok
countryCode: TH
lat: 13.7460
lon: 100.5200
timeZone: Asia/Bangkok
summary: A hot, hectic river capital of glittering temples, enormous markets, rooftop bars and some of the world's best street food.
signatureId: bangkok-wat-arun
roomPrices: { backpacker: 700, comfort: 2400, luxury: 11000 }
districts:
  - { name: Sukhumvit, lat: 13.7370, lon: 100.5600 }
  - { name: Silom, lat: 13.7260, lon: 100.5300 }
  - { name: Siam, lat: 13.7455, lon: 100.5340 }
  - { name: Banglamphu, lat: 13.7605, lon: 100.4975 }
  - { name: Riverside, lat: 13.7225, lon: 100.5150 }
  - { name: Chinatown, lat: 13.7400, lon: 100.5095 }
  - { name: Thonglor, lat: 13.7310, lon: 100.5820 }
attractions:
  - id: bangkok-grand-palace
    name: Grand Palace
    localName: พระบรมมหาราชวัง
    aliases:
      - Wat Phra Kaew
      - Temple of the Emerald Buddha
    category: history
    kind: palace
    lat: 13.7501
    lon: 100.4920
    address: Na Phra Lan Road, Phra Nakhon
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 500
    hours: '08:30-16:30'
    stepFree: partial
    website: https://www.royalgrandpalace.th
    description: >-
      Begun in 1782 when Bangkok became the capital, this walled compound holds the royal throne
      halls and Wat Phra Kaew, the country's most sacred temple. Gilded spires, mirrored mosaic
      and giant guardian demons crowd around the hall of the Emerald Buddha, a green stone figure
      only 66 centimetres tall. The palace buildings are seen mostly from outside. It is hot,
      packed and still essential.
    highlights:
      - The Emerald Buddha
      - Ramakien murals around the cloister
      - Chakri Maha Prasat throne hall
    tips:
      - Cover shoulders and legs; ticket sales end at 15:30
      - Ignore anyone outside who says it is closed, but check the site for royal ceremonies
    wikidata: Q873769
  - id: bangkok-wat-pho
    name: Wat Pho
    localName: วัดโพธิ์
    aliases:
      - Temple of the Reclining Buddha
    category: history
    kind: temple
    lat: 13.7465
    lon: 100.4930
    address: 2 Sanam Chai Road, Phra Nakhon
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 300
    hours: '08:00-18:30'
    stepFree: partial
    website: https://www.watpho.com
    description: >-
      The gilded Reclining Buddha is 46 metres long and fits its hall so tightly that you see it
      in pieces, ending with soles inlaid with mother-of-pearl. Most visitors stop there, leaving
      the courtyards of tiled stupas and Chinese stone guardians fairly calm. The temple has long
      been a centre of traditional medicine, and its school gives Thai massages in pavilions
      within the grounds.
    highlights:
      - The Reclining Buddha's feet
      - The four great royal stupas
      - A massage at the temple school
    tips:
      - Cover shoulders and knees
      - Put your name down for a massage when you arrive
  - id: bangkok-wat-arun
    name: Wat Arun
    localName: วัดอรุณ
    aliases:
      - Temple of Dawn
    category: architecture
    kind: pagoda
    lat: 13.7437
    lon: 100.4889
    address: 158 Wang Doem Road, Bangkok Yai
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 200
    hours: '08:00-18:00'
    stepFree: partial
    description: >-
      The Temple of Dawn rises from the west bank of the Chao Phraya as one steep central tower
      with four smaller ones around it. Close up, the white surface turns out to be covered in
      flowers made from broken Chinese porcelain, held aloft by rows of demons and monkeys. You
      can climb to a terrace part of the way up, among Thais posing in hired traditional dress.
    highlights:
      - The porcelain mosaic
      - The floodlit tower seen from the opposite bank
    tips:
      - Cross by ferry from Tha Tien pier, near Wat Pho
      - The steps are very steep; cover shoulders and knees
    wikidata: Q724970
  - id: bangkok-chatuchak-market
    name: Chatuchak Weekend Market
    localName: ตลาดนัดจตุจักร
    aliases:
      - JJ Market
    category: shopping
    kind: market
    lat: 13.7999
    lon: 100.5505
    wide: true
    address: Kamphaeng Phet 2 Road, Chatuchak
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: 'Sa,Su 09:00-18:00'
    stepFree: partial
    description: >-
      Many thousands of stalls fill this grid of tin-roofed alleys, loosely sorted into numbered
      sections for clothes, ceramics, antiques, plants and art. Young Thai designers sell here
      alongside the souvenir trade, so it is the best single place in the country to shop. You
      will get lost and very hot. If you like something, buy it, because you will not find the
      stall again.
    highlights:
      - Vintage and designer clothes in sections 2 to 6
      - Ceramics and homewares
      - Coconut ice cream
    tips:
      - The full market runs only on Saturday and Sunday
      - Arrive by 10:00 at Kamphaeng Phet MRT station
    wikidata: Q1068311
  - id: bangkok-chinatown
    name: Chinatown (Yaowarat Road)
    localName: ถนนเยาวราช
    aliases:
      - Yaowarat
    category: food
    kind: restaurants
    lat: 13.7403
    lon: 100.5097
    wide: true
    address: Yaowarat Road, Samphanthawong
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: '17:00-24:00'
    evening: true
    stepFree: partial
    description: >-
      By day Yaowarat Road deals in gold and dried goods; at dusk the signs light up and food
      carts take over its edges. People queue for peppery rolled-noodle soup, oyster omelettes,
      grilled prawns and toasted buns, eating on plastic stools inches from the traffic. Chinese
      merchants have lived here since the 1780s. Come hungry, order one dish at each stop and try
      the side lanes.
    highlights:
      - Guay jub, a peppery noodle soup
      - Seafood at the corner of Phadung Dao Road
      - The neon signs
    tips:
      - Many street stalls take Monday off
      - Wat Mangkon MRT station is two blocks away
  - id: bangkok-jim-thompson-house
    name: Jim Thompson House
    localName: บ้านจิม ทอมป์สัน
    category: museums
    kind: museum
    lat: 13.7492
    lon: 100.5283
    address: 6 Soi Kasemsan 2, Rama I Road
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 250
    hours: '10:00-17:00'
    stepFree: partial
    website: https://jimthompsonhouse.org
    description: >-
      The American who revived the Thai silk trade joined six old teak houses into one canal-side
      home in 1959 and filled it with Buddhist sculpture, paintings and porcelain. Eight years
      later he went for a walk in the Malaysian highlands and was never seen again. Guides tell
      the story as they lead you through the rooms. The dense garden is a relief after the nearby
      malls.
    highlights:
      - The open-sided drawing room
      - The jungle garden
    tips:
      - The house is seen on guided tours, which leave often
      - Shoes come off and large bags go in lockers
    wikidata: Q2916351
  - id: bangkok-wat-traimit
    name: Wat Traimit
    localName: วัดไตรมิตร
    aliases:
      - Temple of the Golden Buddha
    category: history
    kind: temple
    lat: 13.7377
    lon: 100.5136
    address: 661 Charoen Krung Road, Samphanthawong
    visitMinutes: 40
    popularity: 4
    paid: true
    price: 100
    hours: '08:00-17:00'
    stepFree: partial
    description: >-
      In 1955 workmen moving a plaster Buddha dropped it, and the cracks revealed gold. The statue
      beneath, three metres tall and weighing five and a half tonnes, had probably been disguised
      centuries earlier to hide it from invaders. It now sits at the top of a white marble tower
      on the edge of Chinatown, above exhibitions on its discovery and on Chinese immigration to
      Bangkok.
    highlights:
      - The Golden Buddha
      - The Chinatown heritage exhibition
    tips:
      - The exhibitions cost extra and close on Mondays
      - It is a five-minute walk from Hua Lamphong MRT station
  - id: bangkok-golden-mount
    name: Golden Mount (Wat Saket)
    localName: วัดสระเกศ ภูเขาทอง
    aliases:
      - Wat Saket
    category: viewpoints
    kind: hill
    lat: 13.7538
    lon: 100.5067
    address: 344 Chakkraphatdiphong Road, Pom Prap Sattru Phai
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 100
    hours: '07:00-19:00'
    stepFree: none
    description: >-
      An attempt to build a giant stupa here collapsed into the soft ground, and the rubble was
      later turned into an artificial hill with a golden spire on top. A little over 300 shallow
      steps spiral up past vines, bells and gongs. The roof terrace catches the breeze and looks
      over the temple roofs of the old city one way and the modern skyline the other.
    highlights:
      - The view from the stupa terrace
      - Rows of prayer bells on the way up
    tips:
      - Climb early or near sunset
      - The Saen Saep canal boat stops close by at Phan Fa
  - id: bangkok-wat-suthat
    name: Wat Suthat and the Giant Swing
    localName: วัดสุทัศน์ เสาชิงช้า
    aliases:
      - Sao Ching Cha
    category: history
    kind: temple
    lat: 13.7511
    lon: 100.5011
    address: 146 Bamrung Mueang Road, Phra Nakhon
    visitMinutes: 40
    popularity: 3
    paid: true
    price: 100
    hours: '08:30-20:00'
    stepFree: partial
    description: >-
      The red teak frame in the road, over twenty metres tall, was used for a Brahmin ceremony in
      which men swung to snatch a bag of coins, until it was abandoned in the 1930s. Behind it
      stands one of the city's grandest and calmest temples. Its lofty hall holds an eight-metre
      bronze Buddha brought by river from Sukhothai, with murals covering every wall and pillar.
    highlights:
      - The Sukhothai bronze Buddha
      - The cloister of gilded statues
    tips:
      - Nearby Bamrung Mueang Road is lined with shops selling Buddha images
  - id: bangkok-marble-temple
    name: Marble Temple
    localName: วัดเบญจมบพิตร
    aliases:
      - Wat Benchamabophit
    category: architecture
    kind: temple
    lat: 13.7666
    lon: 100.5141
    address: 69 Nakhon Pathom Road, Dusit
    visitMinutes: 40
    popularity: 3
    paid: true
    price: 100
    hours: '08:30-17:30'
    stepFree: partial
    description: >-
      King Chulalongkorn began this temple in 1899 and had it faced in white Carrara marble, under
      tiers of orange tiles. The mix of Thai form and European finish extends to stained glass in
      the windows. Behind the main hall a cloister displays 52 bronze Buddhas in styles from
      across Thailand and Asia, each labelled, which makes a painless short course in telling them
      apart.
    highlights:
      - The marble front and its guardian lions
      - The gallery of Buddha images
    tips:
      - Morning light falls on the façade
  - id: bangkok-loha-prasat
    name: Loha Prasat
    localName: โลหะปราสาท วัดราชนัดดาราม
    aliases:
      - Wat Ratchanatdaram
      - Metal Castle
    category: architecture
    kind: pagoda
    lat: 13.7549
    lon: 100.5042
    address: 2 Maha Chai Road, Phra Nakhon
    visitMinutes: 30
    popularity: 2
    paid: true
    hours: '09:00-17:00'
    stepFree: none
    description: >-
      Thirty-seven gilded spires, one for each virtue leading to enlightenment, top this stepped
      white pyramid in the grounds of Wat Ratchanatdaram. It was begun in 1846 on the model of
      lost buildings in India and Sri Lanka. Inside, a grid of bare corridors made for walking
      meditation surrounds a spiral stair to a relic shrine and a good view of the Golden Mount
      opposite.
  - id: bangkok-wat-ratchabophit
    name: Wat Ratchabophit
    localName: วัดราชบพิธ
    category: architecture
    kind: temple
    lat: 13.7491
    lon: 100.4973
    address: 2 Fueang Nakhon Road, Phra Nakhon
    visitMinutes: 30
    popularity: 2
    paid: false
    hours: '09:00-17:00'
    stepFree: partial
    description: >-
      Hand-painted tiles cover almost every surface of this royal temple of 1869, whose curving
      cloister wraps around a tall golden stupa. The main hall is Thai outside and gilded Gothic
      within, and the gates are carved with soldiers in European uniform. A garden of miniature
      spires beside it holds the ashes of royalty. Though ten minutes from the Grand Palace, it
      sees few tour groups.
  - id: bangkok-national-museum
    name: Bangkok National Museum
    localName: พิพิธภัณฑสถานแห่งชาติ พระนคร
    category: museums
    kind: museum
    lat: 13.7578
    lon: 100.4923
    address: 4 Na Phra That Road, Phra Nakhon
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 240
    hours: 'We-Su 09:00-16:00'
    stepFree: partial
    description: >-
      Thailand's main collection occupies the former palace of the deputy king, beside the Sanam
      Luang parade ground. Refitted halls show sculpture from the Dvaravati, Khmer and Sukhothai
      periods, along with masks, puppets, weapons and elephant seats. The towering gilded chariots
      used at royal cremations have a building to themselves. It gives sense to the temples you
      will see, and much of it is air-conditioned.
    highlights:
      - Murals in the Buddhaisawan Chapel
      - The royal funeral chariots
      - The teak Red House
    tips:
      - Closed on Mondays and Tuesdays
      - Volunteers usually lead English tours on Wednesday and Thursday mornings
    wikidata: Q1255815
  - id: bangkok-museum-siam
    name: Museum Siam
    localName: มิวเซียมสยาม
    category: family
    kind: museum
    lat: 13.7443
    lon: 100.4943
    address: 4 Sanam Chai Road, Phra Nakhon
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 100
    hours: 'Tu-Su 10:00-18:00'
    stepFree: full
    website: https://www.museumsiam.org
    description: >-
      A former ministry building of the 1920s asks a single question: what makes something Thai?
      The answers come through drawers to open, games, costumes and a room on street food, with a
      light touch and a readiness to tease national myths. There are few precious objects. It is
      cool, bilingual and next to Sanam Chai station, so it suits children who have had enough of
      temples.
  - id: bangkok-royal-barges-museum
    name: Royal Barges Museum
    localName: พิพิธภัณฑสถานแห่งชาติ เรือพระราชพิธี
    category: museums
    kind: boat
    lat: 13.7622
    lon: 100.4844
    address: Arun Amarin Road, Bangkok Noi
    visitMinutes: 40
    popularity: 2
    paid: true
    price: 100
    hours: '09:00-17:00'
    stepFree: partial
    description: >-
      Eight ceremonial boats rest in a shed on the Bangkok Noi canal between the rare river
      processions for which they are kept. The king's own barge, Suphannahong, is about 45 metres
      long, needs fifty oarsmen and ends in the head of a golden swan. The carving and glass inlay
      reward a close look. Arriving by boat is easier than finding the winding footpath.
  - id: bangkok-flower-market
    name: Pak Khlong Talat Flower Market
    localName: ปากคลองตลาด
    category: shopping
    kind: market
    lat: 13.7417
    lon: 100.4964
    address: Chak Phet Road, Phra Nakhon
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Bangkok's wholesale flower market never closes. Its halls near Memorial Bridge are heaped
      with sacks of marigolds, bundles of orchids and lotus buds, and women sit threading jasmine
      into the garlands that hang from every shrine and taxi mirror in the city. Deliveries peak
      in the small hours, but there is plenty to see and smell at any time, and a bouquet costs
      very little.
    highlights:
      - Garland makers at work
      - Folded lotus buds
    tips:
      - It is liveliest from midnight to dawn
      - Keep out of the way of porters' trolleys
  - id: bangkok-khao-san-road
    name: Khao San Road
    localName: ถนนข้าวสาร
    category: nightlife
    kind: bars
    lat: 13.7589
    lon: 100.4972
    wide: true
    address: Khao San Road, Banglamphu
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '18:00-02:00'
    evening: true
    stepFree: full
    description: >-
      A former rice-trading street became the world's backpacker crossroads in the 1980s, and at
      night it is now one continuous party. Bars aim loudspeakers at each other across 400 metres
      of stalls selling pad thai, cocktail buckets, elephant trousers and fried scorpions. There
      is little Thai about it, though young Thais come too. Neighbouring Soi Rambuttri offers the
      same with trees and less noise.
    highlights:
      - The street in full swing after 21:00
      - Terrace bars on Soi Rambuttri
    tips:
      - Watch your phone and your drink
      - No station is near, so come by river boat or taxi
    wikidata: Q1203550
  - id: bangkok-lumphini-park
    name: Lumphini Park
    localName: สวนลุมพินี
    aliases:
      - Lumpini Park
    category: nature
    kind: park
    lat: 13.7312
    lon: 100.5414
    wide: true
    address: Rama IV Road, Pathum Wan
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '04:30-22:00'
    stepFree: full
    description: >-
      Central Bangkok's first public park was given by King Rama VI in the 1920s, and its lakes
      and rain trees are now walled in by towers. Tai chi groups arrive at dawn, and runners and
      mass aerobics classes at dusk. The unexpected residents are water monitor lizards, some two
      metres long, which swim in the lakes and lumber across the lawns ignoring everybody.
    highlights:
      - Monitor lizards by the lake
      - Open-air aerobics in the early evening
    tips:
      - Everyone stands still for the national anthem at 08:00 and 18:00
      - Keep your distance from the lizards
  - id: bangkok-benjakitti-park
    name: Benjakitti Park
    localName: สวนเบญจกิติ
    aliases:
      - Benjakitti Forest Park
    category: nature
    kind: park
    lat: 13.7294
    lon: 100.5570
    wide: true
    address: Ratchadaphisek Road, Khlong Toei
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '05:00-21:00'
    stepFree: full
    description: >-
      The grounds of the old state tobacco factory have been turned into a wetland of ponds, reed
      beds and little round islands, designed to soak up monsoon rain. A raised walkway winds
      above it for well over a kilometre, with egrets below and the Sukhumvit skyline all around.
      An older section circles a large lake. There is little shade, so come at either end of the
      day.
    highlights:
      - The skywalk at sunset
      - Lotus ponds
    tips:
      - An elevated path links it to Lumphini Park
  - id: bangkok-mahanakhon-skywalk
    name: Mahanakhon SkyWalk
    localName: มหานคร สกายวอล์ค
    aliases:
      - King Power Mahanakhon
    category: viewpoints
    kind: skyscraper
    lat: 13.7236
    lon: 100.5283
    address: 114 Naradhiwas Rajanagarindra Road, Bang Rak
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 1080
    hours: '10:00-19:00'
    stepFree: partial
    website: https://kingpowermahanakhon.co.th
    description: >-
      This tower looks as if a spiral of blocks had been pulled out of it, and its open roof, 314
      metres up, is the highest public viewpoint in Bangkok. You can shuffle out in cloth
      overshoes on to a glass floor with nothing beneath, then sit on the steps with a drink and
      follow the river's bends to the horizon. It is dear, but there is no dress code.
    highlights:
      - The glass floor
      - Sunset from the rooftop steps
    tips:
      - Sunset slots cost more, and the roof closes in rain
      - Chong Nonsi BTS station is next door
  - id: bangkok-erawan-shrine
    name: Erawan Shrine
    localName: ศาลท้าวมหาพรหม
    category: history
    kind: shrine
    lat: 13.7443
    lon: 100.5404
    address: Ratchaprasong junction, Pathum Wan
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '06:00-22:00'
    stepFree: partial
    description: >-
      A gilded, four-faced Brahma was set up on this corner in 1956 to end a run of accidents
      during the building of a hotel. It gained a name for granting wishes, and now sits in a haze
      of marigolds beneath the Skytrain tracks and luxury malls. People whose prayers were
      answered pay the resident dancers to perform, so there is nearly always music.
    highlights:
      - Costumed dancers giving thanks
      - The view down from the skywalk
    tips:
      - Worshippers go clockwise round the four faces
      - Buy offerings inside, where prices are fixed
  - id: bangkok-siam-square
    name: Siam Square and Malls
    localName: สยามสแควร์
    aliases:
      - Siam Paragon
      - MBK Center
    category: shopping
    kind: shops
    lat: 13.7456
    lon: 100.5341
    wide: true
    address: Rama I Road, Pathum Wan
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '10:00-22:00'
    stepFree: full
    description: >-
      Raised walkways join a string of huge malls around the main Skytrain interchange, and this
      is where Bangkok spends its weekends. Siam Paragon has the luxury names and a vast food
      floor, Siam Center has Thai designers, and MBK is a multi-storey bazaar of phones and
      souvenirs. Across the road, the low-rise lanes of Siam Square belong to students, boutiques
      and school bands.
    highlights:
      - The food hall at Siam Paragon
      - Bargaining at MBK
    tips:
      - Save it for the hottest or wettest part of the day
  - id: bangkok-art-and-culture-centre
    name: Bangkok Art and Culture Centre
    localName: หอศิลปวัฒนธรรมแห่งกรุงเทพมหานคร
    aliases:
      - BACC
    category: museums
    kind: gallery
    lat: 13.7467
    lon: 100.5302
    address: 939 Rama I Road, Pathum Wan
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Tu-Su 10:00-20:00'
    stepFree: full
    website: https://www.bacc.or.th
    description: >-
      White ramps curl around the atrium of the city's public centre for contemporary art,
      opposite the MBK mall. The top three floors hold changing exhibitions, mostly of Thai
      artists and often with a political edge, and the lower ones are let to small galleries,
      bookshops and coffee bars. Quality varies from show to show, but it is free and joined
      directly to the Skytrain walkway.
    wikidata: Q1130188
  - id: bangkok-moca
    name: Museum of Contemporary Art
    localName: พิพิธภัณฑ์ศิลปะไทยร่วมสมัย
    aliases:
      - MOCA Bangkok
    category: museums
    kind: gallery
    lat: 13.8522
    lon: 100.5630
    address: 499 Kamphaeng Phet 6 Road, Chatuchak
    visitMinutes: 120
    popularity: 2
    paid: true
    price: 300
    hours: 'Tu-Su 10:00-18:00'
    stepFree: full
    website: https://www.mocabangkok.com
    description: >-
      A telecoms billionaire built this five-storey granite gallery for his own collection of
      modern Thai painting and sculpture. Much of it is large, technically dazzling and drawn from
      Buddhist myth, including the black and red canvases of Thawan Duchanee and three towering
      paintings of heaven, earth and hell. It lies well north of the centre, so pair it with
      Chatuchak and take a taxi.
  - id: bangkok-iconsiam
    name: Iconsiam
    localName: ไอคอนสยาม
    aliases:
      - SookSiam
    category: shopping
    kind: shops
    lat: 13.7266
    lon: 100.5103
    address: 299 Charoen Nakhon Road, Khlong San
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '10:00-22:00'
    stepFree: full
    website: https://www.iconsiam.com
    description: >-
      The showiest of Bangkok's malls opened on the west bank of the river in 2018. Its ground
      floor, SookSiam, is an indoor imitation of a floating market, with stalls selling regional
      dishes and crafts from all over the country in air-conditioned comfort. Above are luxury
      shops and terraces with free views of the river traffic. Fountains play to music on the
      promenade after dark.
    highlights:
      - Regional snacks at SookSiam
      - The upper river terraces
    tips:
      - Shuttle boats cross from Sathorn pier, by Saphan Taksin BTS station
  - id: bangkok-asiatique
    name: Asiatique the Riverfront
    localName: เอเชียทีค เดอะ ริเวอร์ฟร้อนท์
    category: shopping
    kind: harbour
    lat: 13.7043
    lon: 100.5031
    address: 2194 Charoen Krung Road, Bang Kho Laem
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '16:00-24:00'
    evening: true
    stepFree: full
    website: https://www.asiatiquethailand.com
    description: >-
      The docks and warehouses of a Danish teak-trading company have been remade as an evening
      complex of souvenir shops, restaurants and shows, under a big wheel. It is tidier and dearer
      than a real night market, and feels a little like a theme park. The river breeze, the wide
      boardwalk and the boat ride there make it an easy night out with children or older parents.
    highlights:
      - The riverside boardwalk
      - The view from the wheel
    tips:
      - A shuttle boat runs from Sathorn pier from late afternoon
  - id: bangkok-or-tor-kor-market
    name: Or Tor Kor Market
    localName: ตลาด อ.ต.ก.
    category: food
    kind: market
    lat: 13.7973
    lon: 100.5474
    address: 101 Kamphaeng Phet Road, Chatuchak
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '08:00-18:00'
    stepFree: full
    description: >-
      Run by the state farmers' marketing body, this bright, clean hall sells the best produce in
      the country, stacked like jewellery: mangoes, mangosteens, durian, river prawns and mounds
      of curry paste. Prices are above the street's, and so is the quality. Cooked-food stalls and
      tables at one end make it a comfortable place for a first try of fierce southern curries or
      mango with sticky rice.
    highlights:
      - Seasonal tropical fruit
      - Ready-made curries over rice
    tips:
      - It is across the road from Chatuchak and, unlike it, open all week
  - id: bangkok-wang-lang-market
    name: Wang Lang Market
    localName: ตลาดวังหลัง
    category: food
    kind: market
    lat: 13.7556
    lon: 100.4860
    wide: true
    address: Wang Lang Road, Bangkok Noi
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: '09:00-17:00'
    stepFree: partial
    description: >-
      Nurses and students from the huge Siriraj Hospital next door keep this riverside warren
      supplied with customers, so the food is cheap and cooked for Thai tastes. The narrow lanes
      offer fried pork, southern curries, noodles and crisp little pancakes, between racks of
      second-hand clothes. It is a short ferry ride from the Grand Palace side of the river and at
      its best around lunchtime.
  - id: bangkok-talat-noi
    name: Talat Noi
    localName: ตลาดน้อย
    aliases:
      - Talad Noi
    category: neighbourhoods
    kind: street
    lat: 13.7337
    lon: 100.5131
    wide: true
    address: Soi Wanit 2, Samphanthawong
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: '09:00-18:00'
    stepFree: partial
    description: >-
      Between Chinatown and the river lies a tangle of lanes where families still strip and sell
      used engine parts, piled in oily heaps outside their doors. Among the workshops are Chinese
      shrines, ribbon-wrapped banyan trees, murals and a growing number of cafés in old
      warehouses. It is the most rewarding district in Bangkok for an aimless walk, with little
      traffic beyond the odd motorbike.
    highlights:
      - So Heng Tai, a Chinese courtyard mansion
      - Holy Rosary Church
      - Street art in the alleys
    tips:
      - Walk in from Marine Department pier; many cafés close on Mondays
  - id: bangkok-thonburi-canals
    name: Thonburi Canals
    localName: คลองฝั่งธนบุรี
    aliases:
      - Khlong tour
      - Long-tail boat
    category: neighbourhoods
    kind: boat
    lat: 13.7526
    lon: 100.4884
    wide: true
    address: Boats from Tha Chang pier, Phra Nakhon
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 1000
    hours: '09:00-17:00'
    stepFree: none
    description: >-
      West of the river, Bangkok keeps the canals that were once its streets. A long-tail boat,
      driven by a roaring lorry engine, takes you past stilt houses, temples, orchid-hung porches
      and basking lizards, on a loop through the Bangkok Noi and Bangkok Yai waterways. Longer
      trips stop at the Artist's House on Khlong Bang Luang. It shows a slower city that you
      cannot see by road.
    highlights:
      - Wooden stilt houses
      - The giant Buddha of Wat Paknam from the water
    tips:
      - Private boats are priced per boat, so agree the total, route and time first
      - Waits at the lock gates can eat into an hour's hire
  - id: bangkok-wat-paknam
    name: Wat Paknam
    localName: วัดปากน้ำ ภาษีเจริญ
    aliases:
      - Big Buddha of Bangkok
    category: architecture
    kind: pagoda
    lat: 13.7217
    lon: 100.4703
    address: Ratchamongkhon Prasat Road, Phasi Charoen
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '08:00-18:00'
    stepFree: partial
    description: >-
      A golden seated Buddha 69 metres high, finished in 2021, looms over the low roofs and canals
      of this part of Thonburi. The monastery is old and famous among Thais for its meditation
      teaching. Climb the white stupa beside the statue, through floors of donated curiosities, to
      reach a green glass pagoda beneath a domed ceiling painted like a luminous night sky.
    highlights:
      - The glass pagoda and its ceiling
      - The Buddha from the canal bridge
    tips:
      - It is a 15-minute walk from Bang Phai MRT station
  - id: bangkok-rajadamnern-stadium
    name: Rajadamnern Stadium
    localName: สนามมวยราชดำเนิน
    aliases:
      - Muay Thai
      - Thai boxing
    category: nightlife
    kind: stadium
    lat: 13.7611
    lon: 100.5088
    address: 1 Ratchadamnoen Nok Road, Pom Prap Sattru Phai
    visitMinutes: 150
    popularity: 3
    paid: true
    price: 1500
    hours: '18:00-22:30'
    evening: true
    stepFree: partial
    website: https://rajadamnern.com
    description: >-
      Thai boxing has been staged in this round, domed arena since 1945. Fighters perform a slow
      dance of respect before each bout, then go at it with fists, elbows, knees and shins while a
      band of oboe and drums speeds up with the action. Recent refitting has added light shows and
      English commentary. The traditional five-round cards draw the noisiest local crowd.
    highlights:
      - The wai khru ritual before a fight
      - The live ringside band
    tips:
      - Start times and formats differ by night, so check and book online
  - id: bangkok-sukhumvit-soi-11
    name: Sukhumvit Soi 11
    localName: สุขุมวิท ซอย 11
    category: nightlife
    kind: bars
    lat: 13.7440
    lon: 100.5566
    wide: true
    address: Sukhumvit Soi 11, Watthana
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '19:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      This side street near Nana station packs rooftop lounges, pubs, hidden cocktail rooms and
      late clubs into a ten-minute walk, with food carts filling the gaps. The crowd is a mix of
      visitors, foreign residents and Thais, and the mood is mainstream night out rather than the
      go-go trade of nearby streets. It is the simplest place to go from dinner to dancing without
      a taxi.
    highlights:
      - Rooftop bars at the far end
      - Late noodles from the carts
    tips:
      - Clubs ask for photo ID and admit over-20s only
  - id: bangkok-bang-krachao
    name: Bang Krachao
    localName: บางกะเจ้า
    aliases:
      - Green Lung
    category: nature
    kind: park
    lat: 13.6968
    lon: 100.5640
    wide: true
    address: Phra Pradaeng, Samut Prakan
    visitMinutes: 210
    popularity: 2
    paid: false
    hours: '07:00-18:00'
    stepFree: partial
    description: >-
      A loop of the Chao Phraya almost encloses this patch of orchards, palms and villages,
      protected from building and only a few minutes by boat from Khlong Toei pier. Hire a bicycle
      at the landing and ride to the botanical park and, at weekends, Bang Nam Phueng market. The
      raised concrete paths are narrow and not always railed, so nervous cyclists should keep to
      the roads.
  - id: bangkok-ancient-city
    name: Ancient City
    localName: เมืองโบราณ
    aliases:
      - Muang Boran
    category: family
    kind: park
    lat: 13.5394
    lon: 100.6230
    wide: true
    address: 296/1 Sukhumvit Road, Samut Prakan
    visitMinutes: 240
    popularity: 3
    paid: true
    price: 800
    hours: '09:00-19:00'
    stepFree: partial
    website: https://www.muangboranmuseum.com
    description: >-
      More than a hundred of Thailand's monuments are reproduced, many at or near full size, in a
      landscaped park shaped like the country itself. Some are rescued originals and others are
      reconstructions of buildings long destroyed, such as a throne hall from Ayutthaya. The
      craftsmanship is far better than the idea suggests. It lies about an hour south-east of the
      centre and needs half a day.
    highlights:
      - Sanphet Prasat throne hall
      - The Pavilion of the Enlightened
      - The floating village
    tips:
      - Get round by bicycle or golf cart
      - Take the BTS to Kheha, then a taxi
