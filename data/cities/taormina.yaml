id: taormina
name: Taormina
countryCode: IT
lat: 37.8524
lon: 15.2866
timeZone: Europe/Rome
summary: A Sicilian resort on a ledge above the sea, with an ancient theatre facing Etna and coves at the foot of a cable car.
signatureId: taormina-ancient-theatre
roomPrices: { backpacker: 80, comfort: 190, luxury: 650 }
districts:
  - { name: Corso Umberto, lat: 37.8520, lon: 15.2860 }
  - { name: Porta Messina, lat: 37.8548, lon: 15.2888 }
  - { name: Porta Catania, lat: 37.8510, lon: 15.2815 }
  - { name: Mazzarò, lat: 37.8550, lon: 15.2995 }
  - { name: Giardini Naxos, lat: 37.8275, lon: 15.2690 }
  - { name: Letojanni, lat: 37.8805, lon: 15.3070 }
attractions:
  - id: taormina-ancient-theatre
    name: Ancient Theatre of Taormina
    localName: Teatro Antico di Taormina
    aliases:
      - Greek Theatre
    category: history
    kind: ruins
    lat: 37.8524
    lon: 15.2922
    address: Via del Teatro Greco 1
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 14
    hours: 'Nov-Feb Mo-Su 09:00-16:00; Mar,Oct Mo-Su 09:00-17:00; Apr,Sep Mo-Su 09:00-18:30; May-Aug Mo-Su 09:00-19:00'
    stepFree: partial
    website: https://parchiarcheologici.regione.sicilia.it/naxos-taormina/
    description: >-
      Greeks cut this theatre into the headland in the third century BC, and Romans rebuilt it in
      brick and adapted it for gladiators. The middle of the stage wall has fallen, leaving a gap
      that frames the coast and Mount Etna from the upper seats. It is the reason that Taormina
      became a resort. In summer, concert staging and plastic seats cover part of the stone.
    highlights:
      - Etna through the stage wall
      - The view north to Calabria from the top
    tips:
      - Come at opening, before cloud gathers on the volcano
  - id: taormina-isola-bella
    name: Isola Bella
    category: beaches
    kind: beach
    lat: 37.8510
    lon: 15.2998
    wide: true
    address: Via Nazionale
    visitMinutes: 180
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      A small wooded island is tied to the shore by a strip of shingle that the sea sometimes
      covers, making two sheltered bays of very clear water. The beach is all pebbles, part free
      and part sunbeds, and is packed by mid-morning in summer. The island itself is a nature
      reserve, with garden paths and pavilions built into the rock, and has a small entry fee.
    highlights:
      - Wading across to the island
      - Snorkelling around the rocks
    tips:
      - Bring water shoes
      - A long flight of steps leads down from the road
  - id: taormina-corso-umberto
    name: Corso Umberto
    category: shopping
    kind: street
    lat: 37.8528
    lon: 15.2870
    wide: true
    address: Corso Umberto
    visitMinutes: 60
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Taormina's main street runs for about eight hundred level metres between two old gates, Porta
      Messina and Porta Catania. Medieval doorways and flowered balconies now belong to fashion
      labels, pastry shops and sellers of ceramic heads, and stepped alleys climb away on either
      side. Cruise parties fill it in the middle of the day; in the evening everyone dresses up and
      walks it end to end.
    highlights:
      - Palazzo Corvaja, near Porta Messina
      - Vicolo Stretto, barely wide enough for one
    tips:
      - Prices fall as soon as you leave the street
  - id: taormina-piazza-ix-aprile
    name: Piazza IX Aprile
    category: viewpoints
    kind: square
    lat: 37.8516
    lon: 15.2857
    address: Piazza IX Aprile
    visitMinutes: 25
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Halfway along the Corso the buildings on the seaward side stop, and a chequered terrace opens
      some two hundred metres above the bay. Etna is to the right, often with a plume of steam.
      Behind you are the Baroque church of San Giuseppe and a clock tower whose arch leads into the
      medieval quarter. The railing is free, while the café tables are the dearest in town.
    highlights:
      - The bay of Naxos from the railing
      - The clock tower gate
    tips:
      - The light on Etna is clearest in the morning
  - id: taormina-villa-comunale
    name: Villa Comunale Gardens
    localName: Villa Comunale
    category: nature
    kind: garden
    lat: 37.8510
    lon: 15.2900
    address: Via Bagnoli Croci
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: 'May-Sep Mo-Su 09:00-22:00; Oct-Apr Mo-Su 09:00-18:00'
    stepFree: partial
    description: >-
      Florence Trevelyan, an Englishwoman who settled here and married a local doctor, planted
      these terraces in the late nineteenth century. Among the palms, magnolias and bougainvillea
      she put up odd, pagoda-like towers of brick and timber for watching birds. Now the public
      park, it has the same view as the grand hotels next door, along with shade, benches and a
      small playground.
    highlights:
      - Trevelyan's follies
      - The olive-lined walk above the sea
    tips:
      - A good place for a picnic in the midday heat
  - id: taormina-cathedral
    name: Taormina Cathedral
    localName: Duomo di Taormina
    category: architecture
    kind: church
    lat: 37.8513
    lon: 15.2829
    address: Piazza del Duomo
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-19:00'
    description: >-
      With its battlements and rough stone, the medieval cathedral of St Nicholas looks more like a
      small fort than a church. The plain nave rests on six columns of pink local marble, said to
      have come from the ancient theatre. In the square outside, a fountain of 1635 is topped by
      the town's emblem, a crowned female centaur who has only two legs.
    highlights:
      - The centaur fountain
      - The carved main doorway
    tips:
      - Weddings often close it to visitors on summer Saturdays
  - id: taormina-castelmola
    name: Castelmola
    category: viewpoints
    kind: hill
    lat: 37.8587
    lon: 15.2777
    wide: true
    address: Piazza Sant'Antonio, Castelmola
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      This village sits on a crag more than three hundred metres above Taormina, and looks down on
      the theatre as if from an aircraft. A few stepped lanes lead to a little cathedral square and
      the stump of a castle, with Etna on one side and the Strait of Messina on the other. The bars
      serve a sweet almond wine that is the local speciality.
    highlights:
      - The view from the castle ruins
      - A glass of almond wine
    tips:
      - Take the bus up, about 15 minutes, and walk down in 45
  - id: taormina-madonna-della-rocca
    name: Madonna della Rocca
    localName: Santuario Madonna della Rocca
    category: viewpoints
    kind: church
    lat: 37.8542
    lon: 15.2846
    address: Via Madonna della Rocca
    visitMinutes: 60
    popularity: 2
    paid: false
    stepFree: none
    description: >-
      A zigzag stairway marked with the Stations of the Cross climbs from the upper road to this
      seventeenth-century chapel, built into a cave so that bare rock forms its ceiling. The door
      is not always open, but the terrace and its big cross stand directly over the roofs of the
      town. Allow twenty minutes for the steps, and avoid them in the afternoon sun.
  - id: taormina-mazzaro-beach
    name: Mazzarò Beach
    localName: Spiaggia di Mazzarò
    category: beaches
    kind: beach
    lat: 37.8552
    lon: 15.3010
    wide: true
    address: Via Nazionale, Mazzarò
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The closest swim to town is this small horseshoe bay, just across the road from the foot of
      the cable car. Hotels and beach clubs take up most of the fine shingle, leaving a modest free
      patch among the fishing boats. The water is calm and deepens quickly. Boatmen here run trips
      around the headland to the Blue Grotto and Isola Bella.
    highlights:
      - A boat trip to the Blue Grotto
      - Lunch on a terrace over the water
    tips:
      - Reserve sunbeds in July and August; the bay loses the sun in late afternoon
  - id: taormina-giardini-naxos-beach
    name: Giardini Naxos Beach
    localName: Spiaggia di Giardini Naxos
    category: beaches
    kind: beach
    lat: 37.8255
    lon: 15.2705
    wide: true
    address: Lungomare Tysandros, Giardini Naxos
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      For sand, go down to the long bay south of Taormina, where the shore shelves gently and suits
      small children better than the coves do. A promenade of hotels, pizzerias and ice-cream shops
      runs behind it, with free stretches between the beach clubs. The town is ordinary but
      noticeably cheaper, and from the water you look up at Taormina on its cliff.
    highlights:
      - The sheltered sand at the Schisò end
      - The view up to Taormina
    tips:
      - Buses from the Via Pirandello terminal take about 15 minutes
  - id: taormina-letojanni-beach
    name: Letojanni Beach
    localName: Spiaggia di Letojanni
    category: beaches
    kind: beach
    lat: 37.8800
    lon: 15.3080
    wide: true
    address: Lungomare, Letojanni
    visitMinutes: 180
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A few kilometres up the coast, this former fishing village has a long, straight beach of grey
      grit and small pebbles, with far more room than Isola Bella. Sicilian families take the same
      umbrellas every year, and fish restaurants line the road behind. The sea is clean and gets
      deep within a few steps. Local buses and slow trains both stop here.
  - id: taormina-cable-car
    name: Taormina Cable Car
    localName: Funivia Taormina-Mazzarò
    category: family
    kind: cablecar
    lat: 37.8550
    lon: 15.2913
    address: Via Luigi Pirandello
    visitMinutes: 15
    popularity: 3
    paid: true
    price: 3
    hours: 'Mo-Su 09:00-20:00'
    stepFree: full
    description: >-
      Small cabins travelling in convoy link the edge of the old town with the coast road at
      Mazzarò, passing over gardens and a football pitch on the way. The ride takes only a few
      minutes and is really public transport, but it has a fine view of the bays and spares you
      several hundred steps on the way back from the beach.
    highlights:
      - The view over Mazzarò bay
      - The short walk on to Isola Bella
    tips:
      - It runs later in summer, and a bus replaces it during winter maintenance
  - id: taormina-naxos-archaeological-park
    name: Naxos Archaeological Park
    localName: Parco Archeologico di Naxos
    category: history
    kind: ruins
    lat: 37.8232
    lon: 15.2737
    wide: true
    address: Via Lungomare Schisò, Giardini Naxos
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 6
    hours: 'Apr-Sep Mo-Su 09:00-18:30; Oct-Mar Mo-Su 09:00-16:00'
    stepFree: partial
    description: >-
      The first Greek colony in Sicily was founded on this low cape in about 734 BC and razed by
      Syracuse three centuries later, after which its survivors moved up the hill. Paths through
      citrus and olive trees lead to walls of black lava blocks and the outline of streets. The
      remains are slight, so start with the pottery and anchors in the small museum.
  - id: taormina-alcantara-gorge
    name: Alcantara Gorge
    localName: Gole dell'Alcantara
    category: nature
    kind: waterfall
    lat: 37.8795
    lon: 15.1745
    wide: true
    address: Via Nazionale 5, Motta Camastra
    visitMinutes: 150
    popularity: 3
    paid: true
    price: 2
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    description: >-
      Half an hour inland, the Alcantara river has cut a narrow slot through old lava, exposing
      walls of grey basalt columns that bend and fan like organ pipes. From a shingle bank at the
      mouth you can wade a short way in, through water that is numbingly cold even in August. A
      private park alongside has a lift, cliff paths and guided river walks.
    highlights:
      - The basalt columns
      - Wading into the gorge
    tips:
      - The municipal steps are much cheaper than the private park
      - The river bed closes after rain and for much of the winter
  - id: taormina-mount-etna
    name: Mount Etna
    localName: Etna
    category: nature
    kind: hill
    lat: 37.7000
    lon: 14.9990
    wide: true
    address: Rifugio Sapienza, Nicolosi
    visitMinutes: 240
    popularity: 4
    paid: true
    price: 54
    hours: 'Mo-Su 08:30-16:00'
    stepFree: none
    website: https://www.funiviaetna.com
    description: >-
      Europe's tallest active volcano is a full day out from Taormina. The road ends among lava
      flows at Rifugio Sapienza, about 1,900 metres up, where you can walk around the small
      Silvestri craters. A cable car continues to 2,500 metres and a black, windswept desert of
      ash; going higher needs a guide and depends on what the mountain is doing that week.
    highlights:
      - The Silvestri craters
      - The ash fields above the cable car
    tips:
      - The price is for the cable car; the drive takes about 90 minutes each way
      - Bring boots and a warm jacket, even in summer
  - id: taormina-municipal-market
    name: Taormina Market
    localName: Mercato Comunale
    category: food
    kind: market
    lat: 37.8548
    lon: 15.2880
    address: Via Cappuccini
    visitMinutes: 25
    popularity: 2
    paid: false
    hours: 'Mo-Sa 07:30-13:00'
    description: >-
      Close to Porta Messina, the town's small covered market is one of the few places in the
      centre that still serves residents and restaurant cooks. A handful of stalls sell swordfish,
      tomatoes, wild fennel and, in winter, blood oranges from below Etna. It takes only minutes to
      walk round, but is useful for a picnic, with takeaway counters nearby selling hot arancini.
  - id: taormina-via-naumachia
    name: Via Naumachia
    category: food
    kind: restaurants
    lat: 37.8530
    lon: 15.2880
    wide: true
    address: Via Naumachia and Via Giardinazzo
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:30-23:00'
    evening: true
    stepFree: none
    description: >-
      Just below the Corso, trattorias set their tables on the steps and landings of a few narrow
      lanes. They take their name from the Naumachia, a Roman brick wall more than a hundred metres
      long whose niches you can see between the houses. Menus run to pasta alla Norma, swordfish
      rolls and caponata, with red and white wines from the slopes of Etna.
    highlights:
      - Pasta alla Norma, with aubergine and salted ricotta
      - The Roman wall
    tips:
      - Book an outside table in summer; many places close in January and February
  - id: taormina-piazza-paladini
    name: Piazza Paladini bars
    category: nightlife
    kind: bars
    lat: 37.8514
    lon: 15.2848
    wide: true
    address: Piazza Paladini and the lanes off Corso Umberto
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: '19:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Nights in Taormina are about cocktails rather than clubs, and they centre on the tiny squares
      and stairways just off the Corso, west of the clock tower. Bars put cushions and low tables
      on the steps, a DJ starts late, and the crowd is well dressed. Drinks are expensive, and out
      of season much is shut. For dancing, people go down to Giardini Naxos.
