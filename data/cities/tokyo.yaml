id: tokyo
name: Tokyo
countryCode: JP
lat: 35.6812
lon: 139.7671
timeZone: Asia/Tokyo
summary: A vast, orderly capital of distinct neighbourhoods, where old shrines, neon streets and superb everyday food are a few train stops apart.
signatureId: tokyo-senso-ji
roomPrices: { backpacker: 9000, comfort: 24000, luxury: 95000 }
districts:
  - { name: Shinjuku, lat: 35.6909, lon: 139.7030 }
  - { name: Shibuya, lat: 35.6590, lon: 139.7005 }
  - { name: Asakusa, lat: 35.7125, lon: 139.7950 }
  - { name: Ginza, lat: 35.6715, lon: 139.7650 }
  - { name: Ueno, lat: 35.7110, lon: 139.7770 }
  - { name: Roppongi, lat: 35.6630, lon: 139.7320 }
  - { name: Marunouchi, lat: 35.6815, lon: 139.7640 }
attractions:
  - id: tokyo-senso-ji
    name: Senso-ji
    localName: 浅草寺
    aliases:
      - Sensoji
      - Asakusa Kannon
      - Kaminarimon
    category: history
    kind: temple
    lat: 35.7146
    lon: 139.7966
    address: 2-3-1 Asakusa, Taito
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Apr-Sep 06:00-17:00; Oct-Mar 06:30-17:00'
    stepFree: full
    website: https://www.senso-ji.jp
    description: >-
      Tokyo's oldest temple traces its founding to 628, when two fishermen are said to have netted
      a statue of Kannon in the Sumida River. You enter under the huge red lantern of the Thunder
      Gate and follow a lane of snack and souvenir stalls to the incense cauldron and main hall.
      The buildings are mostly post-war, but the worship is real and constant.
    highlights:
      - The lantern at Kaminarimon, with a dragon carved underneath
      - Rice crackers and sweet cakes on Nakamise-dori
      - The five-storey pagoda
    tips:
      - Come before 09:00 to beat the crowds
      - The grounds stay open and are floodlit after the hall closes
    wikidata: Q615183
  - id: tokyo-meiji-shrine
    name: Meiji Shrine
    localName: 明治神宮
    aliases:
      - Meiji Jingu
    category: history
    kind: shrine
    lat: 35.6761
    lon: 139.6992
    address: 1-1 Yoyogi Kamizonocho, Shibuya
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Nov-Feb 06:40-16:00; Mar,Apr,Sep,Oct 05:40-16:40; May-Aug 05:00-18:00'
    stepFree: partial
    website: https://www.meijijingu.or.jp
    description: >-
      A broad gravel path leads from Harajuku station under giant wooden gates into a forest of
      about 100,000 trees, donated from across Japan and planted for the shrine's opening in 1920.
      The plain cypress halls honour Emperor Meiji and Empress Shoken. The shaded walk matters as
      much as the buildings, and at weekends you may see a Shinto wedding procession cross the
      courtyard.
    highlights:
      - The wall of decorated sake barrels
      - Paired camphor trees in the courtyard
      - Irises in the Inner Garden in June
    tips:
      - The gates follow sunrise and sunset, so hours shift each month
      - The Inner Garden and the museum have their own tickets
    wikidata: Q287165
  - id: tokyo-shibuya-crossing
    name: Shibuya Crossing
    localName: 渋谷スクランブル交差点
    aliases:
      - Shibuya Scramble
      - Hachiko statue
    category: neighbourhoods
    kind: square
    lat: 35.6595
    lon: 139.7005
    address: Hachiko exit, Shibuya Station
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Every couple of minutes the traffic stops in all directions and a crowd pours across this
      junction from every corner, beneath stacked video screens. Crossing takes less than a
      minute, so do it once, then find an upstairs window and watch the pattern. Beside the
      station stands the bronze of Hachiko, the dog who waited here for years for his dead owner.
    highlights:
      - The Hachiko statue
      - The shops and arcades of Center Gai
    tips:
      - It is fullest and brightest just after dark
      - Keep moving while you take photographs
    wikidata: Q21083961
  - id: tokyo-shibuya-sky
    name: Shibuya Sky
    localName: 渋谷スカイ
    category: viewpoints
    kind: skyscraper
    lat: 35.6585
    lon: 139.7022
    address: Shibuya Scramble Square, 2-24-12 Shibuya
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 2700
    hours: '10:00-22:30; Jan 01 off'
    stepFree: full
    website: https://www.shibuya-scramble-square.com
    description: >-
      The roof of the Scramble Square tower is an open deck 229 metres above Shibuya station,
      edged with glass low enough to leave the sky clear. You look straight down on the famous
      crossing, north over Yoyogi Park to the towers of Shinjuku and, on dry winter days, west to
      Mount Fuji. Being outdoors makes it the most exciting of the city's paid views.
    highlights:
      - The glass corner called Sky Edge
      - The crossing seen from above
    tips:
      - Book online as soon as tickets open; later slots cost more and sunset goes first
      - The roof shuts in wind or rain, and bags must go in lockers
  - id: tokyo-tsukiji-outer-market
    name: Tsukiji Outer Market
    localName: 築地場外市場
    aliases:
      - Tsukiji fish market
    category: food
    kind: market
    lat: 35.6654
    lon: 139.7706
    address: 4 Tsukiji, Chuo
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Mo-Sa 06:00-14:00; Jan 01-04 off'
    stepFree: partial
    website: https://www.tsukiji.or.jp
    description: >-
      The wholesale fish market moved to Toyosu in 2018, but the tight lanes of shops that
      supplied it stayed put. Several hundred businesses sell knives, seaweed, dried bonito and
      tea, between counters serving sushi, grilled scallops and thick sweet omelette. It is
      crowded and no longer cheap, yet still the easiest place in Tokyo to make a whole breakfast
      out of small tastes.
    highlights:
      - Rolled omelette on a stick
      - A bowl of rice topped with raw tuna
      - The kitchen knife shops
    tips:
      - Arrive by 09:00; many shops close on Sundays and some Wednesdays
      - Eat beside the stall, not while walking
  - id: tokyo-skytree
    name: Tokyo Skytree
    localName: 東京スカイツリー
    category: viewpoints
    kind: tower
    lat: 35.7101
    lon: 139.8107
    address: 1-1-2 Oshiage, Sumida
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 2400
    hours: '10:00-22:00'
    stepFree: full
    website: https://www.tokyo-skytree.jp
    description: >-
      At 634 metres this broadcasting tower, opened in 2012, is the tallest structure in Japan.
      Lifts rise to an enclosed deck at 350 metres, and a second ticket takes you to a sloping
      glass corridor at 450. From so high the city flattens into a grey carpet running to the
      mountains, which is the best way to grasp its size. Skip it in haze.
    highlights:
      - The glass floor on the Tembo Deck
      - Mount Fuji on a clear day
    tips:
      - Prices vary by date and are lower online
      - Check the visibility before you pay
    wikidata: Q57965
  - id: tokyo-tokyo-tower
    name: Tokyo Tower
    localName: 東京タワー
    category: viewpoints
    kind: tower
    lat: 35.6586
    lon: 139.7455
    address: 4-2-8 Shibakoen, Minato
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 1500
    hours: '09:00-23:00'
    stepFree: partial
    website: https://www.tokyotower.co.jp
    description: >-
      Built in 1958 on the pattern of the Eiffel Tower and painted orange and white for air
      safety, this 333-metre mast became the emblem of Japan's post-war recovery. The main deck at
      150 metres is now lower than several neighbours, so you look into the skyline rather than
      over it. Many people like it best from the street, when it glows amber after dark.
    highlights:
      - Glass floor panels on the main deck
      - The floodlit tower from Shiba Park
    tips:
      - The Top Deck at 250 metres needs a dearer, timed ticket
    wikidata: Q183536
  - id: tokyo-national-museum
    name: Tokyo National Museum
    localName: 東京国立博物館
    category: museums
    kind: museum
    lat: 35.7189
    lon: 139.7758
    address: 13-9 Ueno Park, Taito
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 1000
    hours: 'Tu-Th,Su 09:30-17:00; Fr,Sa 09:30-20:00; Dec 26-31,Jan 01 off'
    stepFree: full
    website: https://www.tnm.jp
    description: >-
      Japan's oldest museum holds the largest collection of its art, spread over several buildings
      at the north end of Ueno Park. The upper floor of the main Honkan runs in order from
      prehistoric pots through Buddhist sculpture, armour and tea bowls to woodblock prints, with
      good English labels. Fragile works rotate every few weeks. If you visit one museum in Tokyo,
      choose this.
    highlights:
      - Samurai armour and swords in the Honkan
      - Gilt bronzes in the Gallery of Horyuji Treasures
      - Clay haniwa tomb figures
    tips:
      - Start on the upper floor of the Honkan
      - When Monday is a holiday it opens, and closes on Tuesday instead
    wikidata: Q653433
  - id: tokyo-ueno-park
    name: Ueno Park
    localName: 上野恩賜公園
    category: nature
    kind: park
    lat: 35.7141
    lon: 139.7738
    wide: true
    address: Uenokoen, Taito
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '05:00-23:00'
    stepFree: partial
    description: >-
      Once the grounds of the shoguns' Kanei-ji temple, this hill became one of Japan's first
      public parks in 1873. It is more promenade than lawn, with museums, shrines, a zoo and
      buskers along its paved avenues. The central path turns into the city's rowdiest cherry
      blossom party in late March, and in summer Shinobazu Pond disappears under lotus leaves
      taller than a child.
    highlights:
      - The gilded Toshogu shrine
      - Bentendo hall on its island in the pond
    tips:
      - Most of the park's museums close on Mondays
    wikidata: Q746216
  - id: tokyo-ameyoko
    name: Ameyoko
    localName: アメ横
    aliases:
      - Ameya-Yokocho
    category: food
    kind: market
    lat: 35.7101
    lon: 139.7745
    wide: true
    address: Between Ueno and Okachimachi stations, Taito
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '10:00-20:00'
    stepFree: full
    description: >-
      This half-kilometre of stalls beside and beneath the railway began as a black market after
      the war and has kept its loud voice. Traders call out prices for crab, dried fish, trainers
      and cosmetics while trains rumble overhead. The side alleys are full of cheap grills and
      standing bars with tables in the street, where people start drinking well before lunch is
      over.
    highlights:
      - Grilled skewers under the tracks
      - The Asian food basement of the Center Building
    tips:
      - Bring cash
      - It is packed solid in the last days of December
  - id: tokyo-shinjuku-gyoen
    name: Shinjuku Gyoen
    localName: 新宿御苑
    category: nature
    kind: garden
    lat: 35.6856
    lon: 139.7100
    wide: true
    address: 11 Naitomachi, Shinjuku
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 500
    hours: 'Tu-Su 09:00-16:30; Mar 15-Sep 30 Tu-Su 09:00-18:00; Dec 29-31,Jan 01-03 off'
    stepFree: partial
    website: https://www.env.go.jp/garden/shinjukugyoen/
    description: >-
      A former imperial garden of 58 hectares lies ten minutes from the world's busiest station.
      It joins three styles: a Japanese garden of ponds and bridges, a French one with roses and
      plane trees, and English lawns where you can lie down. Early and late cherry varieties
      stretch the blossom season over a month, and the ban on alcohol keeps things calm.
    highlights:
      - The Taiwan Pavilion above the pond
      - The tropical greenhouse
      - Chrysanthemum displays in early November
    tips:
      - Peak blossom days may need a reservation
      - Last entry is 30 minutes before closing
    wikidata: Q776863
  - id: tokyo-metropolitan-government-building
    name: Tokyo Metropolitan Government Building
    localName: 東京都庁
    aliases:
      - Tocho
    category: viewpoints
    kind: skyscraper
    lat: 35.6896
    lon: 139.6918
    address: 2-8-1 Nishi-Shinjuku, Shinjuku
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '09:30-22:00; Dec 29-31,Jan 01-03 off'
    stepFree: full
    description: >-
      Kenzo Tange's city hall of 1991 splits into twin towers like a Gothic cathedral, and each
      has a free observatory on the 45th floor, 202 metres up. The view takes in the Meiji Shrine
      forest, the Skytree and the endless western suburbs, with Fuji behind them in clear weather.
      Reflections in the glass spoil night photographs, but no other free view is as good.
    highlights:
      - Mount Fuji on winter mornings
      - Evening projections on the east front
    tips:
      - Each deck closes on certain Mondays or Tuesdays, and the north one usually shuts at 17:30
      - Allow time for a bag check
    wikidata: Q111973
  - id: tokyo-golden-gai
    name: Golden Gai
    localName: 新宿ゴールデン街
    category: nightlife
    kind: bars
    lat: 35.6940
    lon: 139.7047
    address: 1 Kabukicho, Shinjuku
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: none
    description: >-
      Six narrow alleys of two-storey wooden buildings hold more than 200 bars, many with room for
      only six or eight people. Writers and film-makers made the place their own in the 1960s, and
      each bar still follows its owner's taste, whether punk, horror films or jazz. Visitors now
      outnumber regulars. Choose a door with a price list, take a stool and expect to talk.
    highlights:
      - Tiny upstairs bars
      - Hanazono Shrine next door
    tips:
      - Many bars add a seat charge of 500 to 1,500 yen
      - Ask before taking photographs, and respect regulars-only signs
  - id: tokyo-omoide-yokocho
    name: Omoide Yokocho
    localName: 思い出横丁
    aliases:
      - Memory Lane
    category: food
    kind: restaurants
    lat: 35.6930
    lon: 139.6995
    address: 1-2 Nishi-Shinjuku, Shinjuku
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '16:00-24:00'
    evening: true
    stepFree: partial
    website: https://shinjuku-omoide.com
    description: >-
      Smoke and red lanterns fill these alleys by the tracks on the west side of Shinjuku station,
      where food stalls set up in the ruins after the war. About sixty small places serve grilled
      chicken, offal stew and noodles to customers sitting elbow to elbow at the counter. Come for
      a few skewers and a beer rather than a long dinner, then move on.
    highlights:
      - Yakitori from the charcoal grill
      - The lantern-hung middle alley
    tips:
      - Carry cash, and expect to order a drink each
      - Groups of more than three struggle to find seats
  - id: tokyo-kabukicho
    name: Kabukicho
    localName: 歌舞伎町
    aliases:
      - Godzilla head
    category: nightlife
    kind: street
    lat: 35.6950
    lon: 139.7020
    wide: true
    address: Kabukicho, Shinjuku
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '18:00-03:00'
    evening: true
    stepFree: full
    description: >-
      A red illuminated arch marks the way into Tokyo's biggest entertainment and red-light
      district, named after a kabuki theatre that was planned but never built. Karaoke towers,
      cinemas, batting cages and host clubs compete with walls of signs, and a giant Godzilla head
      peers over the Toho building. Walking through is generally safe and free; the trouble starts
      with invitations from strangers.
    highlights:
      - The Godzilla head
      - The arch on Ichibangai
    tips:
      - Never follow a street tout into a bar, as inflated bills are common
  - id: tokyo-takeshita-street
    name: Takeshita Street
    localName: 竹下通り
    aliases:
      - Harajuku
    category: shopping
    kind: street
    lat: 35.6713
    lon: 139.7048
    address: 1 Jingumae, Shibuya
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: '10:30-20:00'
    stepFree: full
    description: >-
      Harajuku's teenage high street runs for about 350 metres downhill from the station, crammed
      with cheap fashion, character goods, photo booths and stands selling crêpes and rainbow
      candyfloss. The outlandish outfits that made it famous are rarer now than tourists looking
      for them. It is fun for one slow shuffle from end to end, and children tend to love it more
      than their parents do.
    highlights:
      - A rolled Harajuku crêpe
      - Second-hand clothes shops in the lanes beyond Meiji-dori
    tips:
      - Few shops open before 10:30, and weekends are a crush
    wikidata: Q3179287
  - id: tokyo-omotesando
    name: Omotesando
    localName: 表参道
    category: architecture
    kind: street
    lat: 35.6672
    lon: 139.7090
    wide: true
    address: Jingumae, Shibuya
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The zelkova-lined approach to the Meiji Shrine has become a showroom for contemporary
      architects, hired by fashion houses to outdo one another. Within a kilometre you pass Tadao
      Ando's Omotesando Hills, SANAA's translucent Dior shop and, further east, Herzog and de
      Meuron's bubbled glass Prada. You need buy nothing to enjoy it, and the side lanes have
      smaller boutiques and good coffee.
    highlights:
      - The spiral ramp inside Omotesando Hills
      - Cat Street's boutiques
      - The Prada building in Aoyama
    tips:
      - Shops open at about 11:00
  - id: tokyo-nezu-museum
    name: Nezu Museum
    localName: 根津美術館
    category: museums
    kind: gallery
    lat: 35.6622
    lon: 139.7176
    address: 6-5-1 Minami-Aoyama, Minato
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 1400
    hours: 'Tu-Su 10:00-17:00; Dec 26-31,Jan 01-04 off'
    stepFree: partial
    website: https://www.nezu-muse.or.jp
    description: >-
      A railway magnate's collection of Japanese and East Asian art is shown in a low, deep-roofed
      building by Kengo Kuma, entered along a wall of bamboo. Ancient Chinese bronzes and tea
      utensils are strengths, and Korin's iris screens come out for a few weeks each spring.
      Behind it a steep garden of ponds, stone Buddhas and teahouses is worth the ticket alone.
    tips:
      - Book online; it closes for a week or more between exhibitions
    wikidata: Q1047097
  - id: tokyo-imperial-palace-east-gardens
    name: Imperial Palace East Gardens
    localName: 皇居東御苑
    aliases:
      - Edo Castle
      - Imperial Palace
    category: history
    kind: castle
    lat: 35.6866
    lon: 139.7561
    wide: true
    address: 1-1 Chiyoda, Chiyoda
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Tu-Th,Sa,Su 09:00-17:00; Nov-Feb Tu-Th,Sa,Su 09:00-16:00; Apr 15-Aug 31 Tu-Th,Sa,Su 09:00-18:00; Dec 28-31,Jan 01-03 off'
    stepFree: partial
    website: https://www.kunaicho.go.jp
    description: >-
      These gardens occupy the core of Edo Castle, seat of the Tokugawa shoguns, and are the part
      of the palace grounds you can walk into without a tour. Moats, guardhouses and walls of
      enormous fitted stones show the scale of the fortress. The keep burnt in 1657 and was never
      rebuilt, though you can climb its base. The emperor's residence stays out of sight.
    highlights:
      - The stone base of the keep
      - The Ninomaru pond garden
      - Otemon gate
    tips:
      - Closed on Fridays as well as Mondays
      - Nijubashi bridge, the classic palace view, is a 15-minute walk south
    wikidata: Q6631907
  - id: tokyo-tokyo-station
    name: Tokyo Station
    localName: 東京駅
    category: architecture
    kind: building
    lat: 35.6813
    lon: 139.7661
    address: 1-9-1 Marunouchi, Chiyoda
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '05:00-24:00'
    stepFree: full
    website: https://www.tokyostationcity.com
    description: >-
      Tatsuno Kingo's long red-brick terminus of 1914 lost its domes and top storey to wartime
      bombing, and got them back in a restoration finished in 2012. Step inside the north or south
      entrance to see the yellow plaster ceilings with their eagles and zodiac animals. Below
      ground spreads a maze of ramen counters, character shops and stalls selling boxed meals for
      the bullet trains.
    highlights:
      - The restored domes
      - Tokyo Ramen Street
      - The view from the roof garden of KITTE opposite
    tips:
      - The brick front is on the Marunouchi side
  - id: tokyo-ginza
    name: Ginza
    localName: 銀座
    category: shopping
    kind: shops
    lat: 35.6712
    lon: 139.7650
    wide: true
    address: Chuo-dori, Chuo
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '10:30-20:00'
    stepFree: full
    website: https://www.ginza.jp
    description: >-
      Named after the silver mint that stood here, Ginza has been Tokyo's smartest shopping
      district since it was rebuilt in brick in the 1870s. Department stores and luxury flagships
      line Chuo-dori around the Wako clock tower. Even on a small budget it rewards an hour or
      two, for the basement food halls, the many floors of stationery at Itoya and dozens of free
      galleries.
    highlights:
      - The food hall under Mitsukoshi
      - Itoya stationery shop
      - The roof garden of Ginza Six
    tips:
      - Chuo-dori is closed to traffic on weekend afternoons
  - id: tokyo-kabuki-za
    name: Kabuki-za
    localName: 歌舞伎座
    aliases:
      - Kabukiza Theatre
    category: architecture
    kind: theatre
    lat: 35.6697
    lon: 139.7680
    address: 4-12-15 Ginza, Chuo
    visitMinutes: 90
    popularity: 2
    paid: true
    hours: '11:00-21:00'
    stepFree: partial
    website: https://www.kabuki-za.co.jp
    description: >-
      The principal kabuki theatre has stood on this site since 1889; the present version, opened
      in 2013, keeps the sweeping gables and sets an office tower behind them. All-male casts
      perform in heavy make-up while devotees shout the actors' house names. A full programme
      lasts about four hours, so newcomers do better with a cheap single-act seat in the top
      gallery.
    tips:
      - Check the programme, as there are rest days and a gap between each month's run
    wikidata: Q3082575
  - id: tokyo-hamarikyu-gardens
    name: Hamarikyu Gardens
    localName: 浜離宮恩賜庭園
    category: nature
    kind: garden
    lat: 35.6600
    lon: 139.7630
    wide: true
    address: 1-1 Hamarikyu Teien, Chuo
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 300
    hours: '09:00-17:00; Dec 29-31,Jan 01 off'
    stepFree: partial
    description: >-
      The shoguns hunted ducks in this garden on the edge of the bay, and its main pond still
      fills with seawater that rises and falls with the tide. Clipped pines and wooden bridges
      stand directly beneath the glass towers of Shiodome, a contrast few gardens can match. Stop
      for whisked green tea and a sweet at the teahouse built out over the water.
    highlights:
      - Nakajima teahouse
      - The 300-year-old pine
      - The old duck-hunting blinds
    tips:
      - It is a ten-minute walk from Tsukiji, and a good rest after the market
    wikidata: Q1033333
  - id: tokyo-teamlab-planets
    name: teamLab Planets
    localName: チームラボプラネッツ
    category: museums
    kind: gallery
    lat: 35.6491
    lon: 139.7898
    address: 6-1-16 Toyosu, Koto
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 4200
    hours: '08:30-22:00'
    stepFree: partial
    website: https://www.teamlab.art
    description: >-
      You go barefoot through much of this digital art museum, wading knee-deep in warm water
      among projected carp and walking through mirrored halls hung with thousands of lights. In
      one room a mass of living orchids lifts as you approach. A large extension added in 2025 has
      climbing and drawing games. It is more spectacle than gallery, and it works on nearly every
      age.
    highlights:
      - The carp pool
      - The Infinite Crystal Universe
      - The hanging orchid garden
    tips:
      - Book a timed ticket; prices vary by date and it closes on a few days
      - Wear trousers that roll up, as some floors are mirrored
  - id: tokyo-teamlab-borderless
    name: teamLab Borderless
    localName: チームラボボーダレス
    category: museums
    kind: gallery
    lat: 35.6620
    lon: 139.7434
    address: Azabudai Hills, Minato
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 4200
    hours: '08:30-21:00'
    stepFree: partial
    website: https://www.teamlab.art
    description: >-
      There is no map and no set route in this dark warren beneath Azabudai Hills, where the
      museum reopened in 2024. Projected flowers, waterfalls and processions of animals drift from
      room to room and react as you pass, so a space looks different when you stumble back into
      it. Compared with its sister, Planets, it is dry, less physical and better for wandering.
    highlights:
      - The Bubble Universe room
      - Sketch Ocean, where your drawing swims away
      - Tea with flowers projected into the cup
    tips:
      - Book ahead; prices vary by date and it closes on some Tuesdays
      - Look behind curtains for hidden rooms
  - id: tokyo-akihabara
    name: Akihabara
    localName: 秋葉原
    aliases:
      - Electric Town
      - Akiba
    category: shopping
    kind: shops
    lat: 35.6997
    lon: 139.7713
    wide: true
    address: Sotokanda, Chiyoda
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '11:00-20:00'
    stepFree: partial
    description: >-
      What began as a huddle of radio-parts stalls under the railway is now the capital of anime,
      manga and gaming. Narrow buildings along Chuo-dori stack floor upon floor of figures,
      trading cards, old consoles and claw machines, while costumed staff hand out leaflets for
      maid cafés. Fans can lose a day here. For everyone else, an hour of noise and colour is
      about right.
    highlights:
      - The hobby shops of Radio Kaikan
      - Old consoles at Super Potato
      - Walls of capsule-toy machines
    tips:
      - Little opens before 11:00
      - Some upper floors are for adults only
  - id: tokyo-yanaka
    name: Yanaka
    localName: 谷中
    aliases:
      - Yanaka Ginza
      - Yanesen
    category: neighbourhoods
    kind: street
    lat: 35.7277
    lon: 139.7657
    wide: true
    address: Yanaka Ginza, Taito
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: '10:00-18:00'
    stepFree: partial
    description: >-
      Largely spared by the 1923 earthquake and the wartime air raids, Yanaka keeps the low wooden
      houses, small temples and potted-plant lanes that most of Tokyo has lost. Its short shopping
      street sells croquettes, tea and cat-shaped sweets to locals and strollers. Walk up through
      the cemetery, where the last shogun is buried, and you can continue on foot to Ueno Park.
    highlights:
      - Yanaka Ginza from the Yuyake Dandan steps
      - The cemetery's cherry avenue
    tips:
      - Start from Nippori station; a number of shops close on Mondays
  - id: tokyo-nezu-shrine
    name: Nezu Shrine
    localName: 根津神社
    category: history
    kind: shrine
    lat: 35.7203
    lon: 139.7608
    address: 1-28-9 Nezu, Bunkyo
    visitMinutes: 40
    popularity: 2
    paid: false
    hours: '06:00-17:00'
    stepFree: partial
    description: >-
      The lacquered halls and two-storey gate here date from 1706, which makes them rare survivors
      in a city repeatedly burnt down. A low tunnel of vermilion torii runs along the slope above
      a carp pond, a small echo of Kyoto's Fushimi Inari without the crowds. In April some three
      thousand azalea bushes flower on the hillside, and for those weeks it is busy.
    wikidata: Q335612
  - id: tokyo-kappabashi
    name: Kappabashi Street
    localName: かっぱ橋道具街
    aliases:
      - Kitchen Town
    category: shopping
    kind: shops
    lat: 35.7140
    lon: 139.7887
    wide: true
    address: Matsugaya, Taito
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Sa 10:00-17:00'
    stepFree: partial
    website: https://www.kappabashi.or.jp
    description: >-
      A giant chef's head on a rooftop announces the street where Tokyo's restaurants buy
      everything except the food. For 800 metres the shops sell knives, rice bowls, lacquer trays,
      lanterns and the uncannily lifelike plastic dishes seen in restaurant windows. Most are
      happy to sell single items, so it is the best place near Asakusa for a souvenir that you
      will use.
  - id: tokyo-ghibli-museum
    name: Ghibli Museum
    localName: 三鷹の森ジブリ美術館
    category: family
    kind: museum
    lat: 35.6962
    lon: 139.5704
    address: 1-1-83 Shimorenjaku, Mitaka
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 1000
    hours: 'Mo,We-Su 10:00-18:00; Dec 27-31,Jan 01-02 off'
    stepFree: partial
    website: https://www.ghibli-museum.jp
    description: >-
      Hayao Miyazaki designed this ivy-covered house on the edge of Inokashira Park as a place to
      get lost in, with spiral stairs, low doors and stained glass showing his characters. Rooms
      explain how drawings come to move and recreate an animator's cluttered desk. Each ticket
      includes a short film not shown in ordinary cinemas. It is small, handmade and has no rides.
    highlights:
      - The short film in the Saturn Theater
      - The robot soldier on the roof
      - The Cat Bus, for young children
    tips:
      - No tickets are sold at the door; they go online on the 10th for the following month
      - It shuts for maintenance spells, usually in May and November
      - No photographs indoors
    wikidata: Q947907
  - id: tokyo-mori-art-museum
    name: Mori Art Museum
    localName: 森美術館
    aliases:
      - Roppongi Hills
    category: museums
    kind: gallery
    lat: 35.6605
    lon: 139.7291
    address: Roppongi Hills Mori Tower, 6-10-1 Roppongi, Minato
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 2200
    hours: 'Mo,We-Su 10:00-22:00; Tu 10:00-17:00'
    stepFree: full
    website: https://www.mori.art.museum
    description: >-
      On the 53rd floor of the Roppongi Hills tower, this museum gives most of its space to one
      large contemporary exhibition at a time, often by artists from Japan and the rest of Asia.
      The shows are ambitious and well explained in English, and late opening makes it a useful
      stop after dinner. Louise Bourgeois's giant bronze spider stands in the plaza below.
    highlights:
      - The main temporary exhibition
      - The spider sculpture, Maman
    tips:
      - It closes for weeks between exhibitions, so check first
      - The City View deck one floor down has its own ticket
    wikidata: Q4410434
  - id: tokyo-zojo-ji
    name: Zojo-ji
    localName: 増上寺
    aliases:
      - Zojoji
    category: history
    kind: temple
    lat: 35.6573
    lon: 139.7488
    address: 4-7-35 Shibakoen, Minato
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: '09:00-17:00'
    stepFree: partial
    website: https://www.zojoji.or.jp
    description: >-
      The family temple of the Tokugawa, six of whose shoguns lie buried at the back, is best
      known today for the way Tokyo Tower rises directly behind its tiled roof. Most of the halls
      were rebuilt after the war. Along one side stand rows of small stone Jizo figures in red
      knitted caps, holding toy windmills and dedicated to the protection of children.
    highlights:
      - The main hall with Tokyo Tower behind
      - The rows of Jizo statues
    tips:
      - The shoguns' graves and the treasure gallery charge a small fee
  - id: tokyo-odaiba
    name: Odaiba
    localName: お台場
    category: family
    kind: harbour
    lat: 35.6290
    lon: 139.7740
    wide: true
    address: Daiba, Minato
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      This artificial island takes its name from gun batteries built in the 1850s to keep foreign
      ships out of the bay. It now holds shopping centres, indoor amusements, a small Statue of
      Liberty and Fuji TV's headquarters with its suspended metal sphere. The driverless train
      ride over the Rainbow Bridge is half the fun, and the waterfront has a fine view back at
      dusk.
    highlights:
      - Rainbow Bridge from the seaside promenade
      - The Fuji TV building
    tips:
      - Sit at the front of the Yurikamome train from Shimbashi
      - Shops keep roughly 11:00 to 20:00
  - id: tokyo-miraikan
    name: Miraikan
    localName: 日本科学未来館
    aliases:
      - National Museum of Emerging Science and Innovation
    category: family
    kind: science
    lat: 35.6192
    lon: 139.7766
    address: 2-3-6 Aomi, Koto
    visitMinutes: 120
    popularity: 2
    paid: true
    price: 630
    hours: 'Mo,We-Su 10:00-17:00; Dec 28-31,Jan 01 off'
    stepFree: full
    website: https://www.miraikan.jst.go.jp
    description: >-
      Japan's national museum of emerging science looks at robots, space, ageing and the climate
      through exhibits you handle and argue with. A large globe made of display panels hangs in
      the atrium, showing clouds moving across the Earth, and you can step into a model of space
      station living quarters. Labels are in English, and it suits curious children of about eight
      and over.
    wikidata: Q656957
  - id: tokyo-shimokitazawa
    name: Shimokitazawa
    localName: 下北沢
    aliases:
      - Shimokita
    category: neighbourhoods
    kind: shops
    lat: 35.6616
    lon: 139.6670
    wide: true
    address: Kitazawa, Setagaya
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '12:00-21:00'
    stepFree: partial
    description: >-
      A few minutes by train from Shibuya, the towers give way to lanes too narrow for much
      traffic, filled with second-hand clothes shops, record dealers, curry houses and small
      theatres. The old railway line has been buried and replaced by a strip of cafés and
      planting. There are no sights as such; come in the afternoon to browse, and stay for a band
      in a basement.
  - id: tokyo-ryogoku-kokugikan
    name: Ryogoku Kokugikan
    localName: 両国国技館
    aliases:
      - Sumo stadium
    category: history
    kind: stadium
    lat: 35.6969
    lon: 139.7933
    address: 1-3-28 Yokoami, Sumida
    visitMinutes: 180
    popularity: 2
    paid: true
    stepFree: partial
    website: https://www.sumo.or.jp
    description: >-
      Three of the year's six grand sumo tournaments are held under this green roof, for fifteen
      days each in January, May and September. Junior wrestlers start in the morning and the top
      division enters at about 15:40, with long rituals of salt-throwing before bouts that last
      seconds. Outside those dates there is little to see beyond a one-room museum and the
      neighbourhood's hotpot restaurants.
    tips:
      - Go only on a tournament day, and buy tickets as soon as sales open
    wikidata: Q176821
  - id: tokyo-disneysea
    name: Tokyo DisneySea
    localName: 東京ディズニーシー
    aliases:
      - Tokyo Disney Resort
    category: family
    kind: funfair
    lat: 35.6267
    lon: 139.8851
    wide: true
    address: 1-13 Maihama, Urayasu
    visitMinutes: 480
    popularity: 4
    paid: true
    price: 9900
    hours: '09:00-21:00'
    stepFree: partial
    website: https://www.tokyodisneyresort.jp
    description: >-
      Unlike the Disneyland next door, this park exists only in Japan. Eight themed ports surround
      a smoking volcano, among them a Mediterranean harbour with gondolas, old New York with a
      full-sized liner, and Fantasy Springs, which opened in 2024. The detail of the scenery draws
      as many adults as children. It takes a whole day, and the best rides have very long queues.
    highlights:
      - Journey to the Center of the Earth
      - Fantasy Springs
      - The evening harbour show
    tips:
      - Buy a dated ticket online; prices vary by day
      - Use the official app for ride passes as soon as you are inside
