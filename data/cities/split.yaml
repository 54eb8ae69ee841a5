id: split
name: Split
countryCode: HR
lat: 43.5081
lon: 16.4402
timeZone: Europe/Zagreb
summary: A Dalmatian port that grew up inside a Roman emperor's palace, with pine-backed beaches and ferries to the islands.
signatureId: split-diocletians-palace
roomPrices: { backpacker: 55, comfort: 125, luxury: 340 }
districts:
  - { name: Old Town, lat: 43.5088, lon: 16.4395 }
  - { name: Veli Varoš, lat: 43.5095, lon: 16.4325 }
  - { name: Bačvice, lat: 43.5035, lon: 16.4480 }
  - { name: Meje, lat: 43.5035, lon: 16.4200 }
  - { name: Manuš, lat: 43.5110, lon: 16.4445 }
  - { name: Žnjan, lat: 43.5045, lon: 16.4750 }
attractions:
  - id: split-diocletians-palace
    name: Diocletian's Palace
    localName: Dioklecijanova palača
    category: history
    kind: ruins
    lat: 43.5083
    lon: 16.4402
    address: Peristil
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The emperor Diocletian retired to this fortified seaside palace in AD 305. Three centuries
      later refugees moved in, and it has been a town ever since, with flats, chapels and bars
      built into the Roman walls. There is no ticket or single entrance. Start at the Peristyle,
      the columned central court, then wander out to each of the four gates in turn.
    highlights:
      - The Peristyle and its Egyptian sphinx
      - Klapa singers in the open-topped Vestibule
    tips:
      - Come before 09:00 or in the evening, when cruise groups have gone
    wikidata: Q322287
  - id: split-cathedral
    name: Cathedral of St Domnius
    localName: Katedrala svetog Duje
    category: architecture
    kind: church
    lat: 43.5081
    lon: 16.4405
    address: Kraj Svetog Duje 3
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 10
    hours: 'Jun-Sep Mo-Sa 08:00-20:00; Oct-May Mo-Sa 09:00-17:00; Su 12:00-17:00'
    stepFree: none
    description: >-
      Diocletian persecuted Christians, and his octagonal mausoleum ended up as a cathedral
      dedicated to one of his victims. The small interior keeps its Roman dome, columns and frieze,
      crowded with later altars. The walnut doors were carved with the life of Christ in 1214.
      Beside it, the bell tower can be climbed by steep stone steps and open metal stairs for a
      view over the roofs.
    highlights:
      - The view from the bell tower
      - Andrija Buvina's carved doors
    tips:
      - Combined tickets add the tower, crypt and Temple of Jupiter
      - Cover shoulders and knees
  - id: split-palace-cellars
    name: Diocletian's Cellars
    localName: Dioklecijanovi podrumi
    category: history
    kind: cave
    lat: 43.5075
    lon: 16.4398
    address: Obala Hrvatskog narodnog preporoda 22
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 8
    hours: 'May-Oct Mo-Su 08:30-20:00; Nov-Apr Mo-Su 09:00-17:00'
    stepFree: partial
    website: https://mgst.net
    description: >-
      These vaulted halls were built to lift the emperor's apartments above the shore, and they
      repeat the plan of the lost rooms overhead. For centuries townspeople tipped rubbish into
      them, which kept them intact until excavation began in earnest in the 1950s. They are bare,
      damp and impressively large. Viewers of Game of Thrones will know them as the place where the
      dragons were chained.
    highlights:
      - The great western hall
      - The medieval oil press
    tips:
      - The central passage with its stalls is free; the ticket is for the wings
  - id: split-temple-of-jupiter
    name: Temple of Jupiter
    localName: Jupiterov hram
    category: history
    kind: temple
    lat: 43.5083
    lon: 16.4396
    address: Kraj Svetog Ivana 2
    visitMinutes: 15
    popularity: 2
    paid: true
    price: 3
    hours: 'Jun-Sep Mo-Sa 08:00-19:00; Oct-May Mo-Sa 09:00-17:00; Su 12:00-17:00'
    stepFree: none
    description: >-
      At the end of an alley opposite the cathedral, a headless sphinx guards the one temple of the
      palace to survive. It is a single small room, with a coffered barrel vault that is almost
      perfectly preserved. Christians made it their baptistery: the font has an eleventh-century
      carving of a king, and the gaunt bronze John the Baptist is by Ivan Meštrović.
    wikidata: Q4501094
  - id: split-golden-gate
    name: Golden Gate and Gregory of Nin
    localName: Zlatna vrata
    category: history
    kind: gate
    lat: 43.5093
    lon: 16.4408
    address: Dioklecijanova 7
    visitMinutes: 15
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The north gate was the ceremonial entrance to the palace, facing the road to the Roman city
      of Salona, and still has its double doorway and empty statue niches. Outside towers
      Meštrović's bronze of Gregory of Nin, a tenth-century bishop remembered for defending worship
      in the Slavic language. His left big toe has been rubbed gold by people hoping for luck.
    highlights:
      - The bishop's polished toe
      - The tiny church of St Martin in the wall above
    tips:
      - Actors dressed as legionaries expect a tip for photographs
  - id: split-riva
    name: Riva Promenade
    localName: Riva
    category: neighbourhoods
    kind: harbour
    lat: 43.5077
    lon: 16.4380
    wide: true
    address: Obala Hrvatskog narodnog preporoda
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The sea once reached the south wall of the palace; now a broad white promenade lies there,
      with palms, benches and an unbroken row of cafés. People in Split can make one coffee last
      two hours, and this is where they do it, watching each other and the island ferries. Look up
      to find Roman columns embedded among the shutters of the houses.
    highlights:
      - The evening stroll
      - The red arcades of Republic Square at the west end
    tips:
      - Most cafés serve drinks only
  - id: split-marjan-hill
    name: Marjan Hill
    localName: Park šuma Marjan
    category: nature
    kind: hill
    lat: 43.5085
    lon: 16.4200
    wide: true
    address: Marjanske skale, from Veli Varoš
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      A pine-covered peninsula rises straight from the west end of the town. Ten minutes of steps
      through the old fishermen's quarter bring you to the first terrace, which has the classic
      view of the harbour. Paths continue to the summit at 178 metres and along the southern
      cliffs, where medieval hermits built their cells into the rock, with the islands of Brač and
      Šolta in sight.
    highlights:
      - The first viewpoint, Prva vidilica
      - The cliff hermitages by St Jerome's church
    tips:
      - Carry water, and climb early in summer
  - id: split-mestrovic-gallery
    name: Meštrović Gallery
    localName: Galerija Meštrović
    category: museums
    kind: gallery
    lat: 43.5048
    lon: 16.4178
    address: Šetalište Ivana Meštrovića 46
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 12
    hours: 'May-Oct Tu-Su 09:00-19:00; Nov-Apr Tu-Su 09:00-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://mestrovic.hr
    description: >-
      Croatia's best-known sculptor built this colonnaded villa above the sea in the 1930s as home
      and studio, and lived in it only briefly before going into exile. His muscular marbles,
      bronzes and wood carvings fill two floors and the garden. A few minutes along the road, a
      chapel that he restored holds his cycle of wooden reliefs on the life of Christ.
    highlights:
      - The anguished bronze Job
      - The reliefs in the Kaštilac chapel
    tips:
      - Bus 12 runs from the west end of the Riva; check the chapel's hours at the desk
  - id: split-green-market
    name: Green Market
    localName: Pazar
    category: food
    kind: market
    lat: 43.5076
    lon: 16.4418
    address: Hrvojeva, by the Silver Gate
    visitMinutes: 35
    popularity: 4
    paid: false
    hours: 'Mo-Su 06:30-14:00'
    stepFree: partial
    description: >-
      Split's daily open-air market sprawls along the east wall of the palace. Beyond the stalls of
      beach towels, growers from the hinterland and islands sell figs, cherries, chard and tomatoes
      from stone tables, along with cheese, cured ham and unlabelled bottles of oil and brandy. It
      is the place to put together a picnic before a ferry, as the port is five minutes away.
    highlights:
      - Soparnik, a thin chard and garlic pie
      - Dried figs and candied orange peel
    tips:
      - Bring cash, and come before 11:00
  - id: split-veli-varos
    name: Veli Varoš
    category: food
    kind: restaurants
    lat: 43.5092
    lon: 16.4335
    wide: true
    address: Around Senjska and Križeva
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-23:00'
    evening: true
    stepFree: partial
    description: >-
      Fishermen and labourers built this quarter of small stone houses on the slope between the
      Riva and Marjan. Its lanes hide many of the town's konobas, family taverns with a few tables
      and a short menu. Expect grilled fish with chard and potatoes, black cuttlefish risotto, and
      pašticada, beef stewed for hours with wine and prunes and served with gnocchi.
    highlights:
      - Pašticada with gnocchi
      - The little Romanesque church of St Nicholas
    tips:
      - Dining rooms are tiny, so book a day or two ahead in summer
  - id: split-peoples-square
    name: People's Square bars
    localName: Pjaca
    category: nightlife
    kind: bars
    lat: 43.5089
    lon: 16.4390
    wide: true
    address: Narodni trg and Dosud
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      The medieval town's main square lies just outside the west gate of the palace, under a clock
      with twenty-four hours on its dial. Its terraces are the usual place to begin an evening.
      From there the alleys lead to wine bars and to stairways, such as Dosud, where drinkers sit
      on cushions against Roman walls. When these close, the night moves on to Bačvice.
    highlights:
      - A glass of Plavac Mali or Pošip
      - The old town hall lit up
    tips:
      - Drinking in the street away from bar terraces can bring a heavy fine
  - id: split-bacvice-beach
    name: Bačvice Beach
    localName: Plaža Bačvice
    category: beaches
    kind: beach
    lat: 43.5020
    lon: 16.4468
    wide: true
    address: Šetalište Petra Preradovića
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Fifteen minutes' walk from the palace is that rare thing in Dalmatia, a sandy bay, so shallow
      that you can wade out a long way. It is the home of picigin, in which grown men fling
      themselves about in ankle-deep water to keep a small ball in the air. Backed by concrete and
      cafés, it is sociable and very crowded rather than beautiful.
    highlights:
      - Watching a game of picigin
      - The shore path east to quieter coves
    tips:
      - Check the posted water quality after heavy rain
  - id: split-kasjuni-beach
    name: Kašjuni Beach
    localName: Plaža Kašjuni
    category: beaches
    kind: beach
    lat: 43.5068
    lon: 16.4000
    wide: true
    address: Šetalište Ivana Meštrovića
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The best-looking beach in Split is a curve of fine pebbles under the grey cliffs of Marjan,
      facing the island of Čiovo with hardly a building in view. The water is much clearer than at
      Bačvice. One smart beach club rents loungers at steep prices, and the rest is free for
      towels. It keeps the sun until late in the day.
    highlights:
      - Swimming beneath the cliffs
      - The evening light
    tips:
      - Take bus 12 or walk for 45 minutes; bring water shoes
  - id: split-bene-beach
    name: Bene Beach
    localName: Plaža Bene
    category: beaches
    kind: beach
    lat: 43.5142
    lon: 16.4020
    wide: true
    address: North side of Marjan Forest Park
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      On the northern, car-free side of Marjan, pines grow right down to a string of rocky inlets,
      so there is natural shade all day. You swim from concrete ledges, ladders and small patches
      of shingle. Local families come for the playground, tennis courts and simple café as much as
      for the sea. The pleasantest way to arrive is by hired bicycle.
  - id: split-znjan-beach
    name: Žnjan Beach
    localName: Plaža Žnjan
    category: beaches
    kind: beach
    lat: 43.5015
    lon: 16.4750
    wide: true
    address: Šetalište pape Ivana Pavla II
    visitMinutes: 180
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The city's largest beach lies about three kilometres east of the centre and was completely
      rebuilt in 2025, with a promenade, young trees, playgrounds and café pavilions. A series of
      white pebble bays looks across to Brač. It has little character, but there is space, level
      access and parking, which makes it the practical choice with a pushchair or wheelchair.
  - id: split-salona
    name: Salona
    category: history
    kind: ruins
    lat: 43.5394
    lon: 16.4831
    wide: true
    address: Don Frane Bulića 58, Solin
    visitMinutes: 105
    popularity: 3
    paid: true
    price: 8
    hours: 'Apr-Oct Mo-Sa 09:00-19:00; Nov-Mar Mo-Sa 09:00-16:00; Su 09:00-14:00'
    stepFree: partial
    description: >-
      Before Split existed, the capital of Roman Dalmatia stood here, a city of tens of thousands
      that was abandoned in the seventh century. Its ruins are scattered through vineyards and
      olive groves in the suburb of Solin. Tracks lead from an early Christian cemetery full of
      broken sarcophagi past baths and basilicas to the amphitheatre, with container cranes in the
      distance and few other visitors.
    highlights:
      - The amphitheatre
      - The Manastirine cemetery
    tips:
      - Bus 1 stops at the entrance; there is almost no shade
    wikidata: Q1258998
  - id: split-klis-fortress
    name: Klis Fortress
    localName: Tvrđava Klis
    category: viewpoints
    kind: castle
    lat: 43.5600
    lon: 16.5240
    address: Trg Mejdan, Klis
    visitMinutes: 80
    popularity: 4
    paid: true
    price: 12
    hours: 'Apr-Oct Mo-Su 09:00-19:00; Nov-Mar Mo-Su 09:00-16:00'
    stepFree: none
    website: https://www.tvrdavaklis.com
    description: >-
      Stretched along a blade of rock in the pass behind Split, this fortress was a seat of early
      Croatian rulers and held out against the Ottomans for years before falling in 1537. Three
      rings of walls climb to a domed church that was once a mosque. Displays are slight, but the
      view takes in the whole city and its islands. It played Meereen in Game of Thrones.
    highlights:
      - The view to the islands
      - The former mosque, now St Vitus
    tips:
      - Bus 22 takes about 35 minutes; the village is known for spit-roast lamb
  - id: split-trogir
    name: Trogir Old Town
    localName: Trogir
    category: architecture
    kind: church
    lat: 43.5170
    lon: 16.2513
    wide: true
    address: Trg Ivana Pavla II, Trogir
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A complete medieval town covers a small island about half an hour's drive west of Split,
      linked to the shore by a short bridge. The west door of its cathedral, carved by Master
      Radovan in 1240 with lions, Adam and Eve and the labours of the months, is the finest in
      Dalmatia. Marble lanes lead from there to a yacht-lined quay and a Venetian fort.
    highlights:
      - Radovan's portal
      - The view from Kamerlengo fortress
    tips:
      - In summer the boat from Split is pleasanter than the bus; the cathedral and fort charge entry
