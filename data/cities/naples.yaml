id: naples
name: Naples
countryCode: IT
lat: 40.8467
lon: 14.2525
timeZone: Europe/Rome
summary: A loud, layered port city under Vesuvius, visited for its pizza, its churches and the buried Roman towns next door.
signatureId: naples-castel-dell-ovo
roomPrices: { backpacker: 55, comfort: 115, luxury: 320 }
districts:
  - { name: Centro Storico, lat: 40.8500, lon: 14.2560 }
  - { name: Quartieri Spagnoli, lat: 40.8420, lon: 14.2465 }
  - { name: Chiaia, lat: 40.8350, lon: 14.2380 }
  - { name: Santa Lucia, lat: 40.8315, lon: 14.2480 }
  - { name: Vomero, lat: 40.8445, lon: 14.2320 }
  - { name: Sanità, lat: 40.8590, lon: 14.2500 }
attractions:
  - id: naples-archaeological-museum
    name: National Archaeological Museum
    localName: Museo Archeologico Nazionale di Napoli
    category: museums
    kind: museum
    lat: 40.8536
    lon: 14.2506
    address: Piazza Museo 19
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 20
    hours: 'Mo,We-Su 09:00-19:30; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.museoarcheologiconapoli.it
    description: >-
      Most of the best things dug out of Pompeii and Herculaneum were brought here, so the museum
      completes a visit to either. There are rooms of wall paintings, fine mosaics, bronzes from
      the Villa of the Papyri and a once-locked cabinet of erotic art. The ground floor holds the
      colossal Farnese marbles, found in Rome, including a weary Hercules three metres tall.
    highlights:
      - The Farnese Bull and Hercules
      - Mosaics from the House of the Faun
    tips:
      - Some galleries close at short notice, so ask at the desk
    wikidata: Q637248
  - id: naples-sansevero-chapel
    name: Sansevero Chapel
    localName: Cappella Sansevero
    aliases:
      - Veiled Christ
      - Cappella Sansevero
    category: museums
    kind: church
    lat: 40.8492
    lon: 14.2549
    address: Via Francesco De Sanctis 19/21
    visitMinutes: 40
    popularity: 5
    paid: true
    price: 12
    hours: 'Mo,We-Su 09:00-19:00'
    stepFree: partial
    website: https://www.museosansevero.it
    description: >-
      An eighteenth-century prince with a taste for science and Freemasonry filled his family
      chapel with feats of carving. In the centre lies Giuseppe Sanmartino's Veiled Christ, whose
      wounds and veins show through a shroud cut from the same block of marble. Another figure
      struggles out of a stone fishing net. Downstairs are two skeletons wrapped in a modelled web
      of blood vessels.
    highlights:
      - The Veiled Christ
      - The marble net of Disillusion
    tips:
      - Timed tickets sell out days or weeks ahead
      - Photography is not allowed
    wikidata: Q897839
  - id: naples-spaccanapoli
    name: Spaccanapoli
    category: neighbourhoods
    kind: street
    lat: 40.8487
    lon: 14.2559
    wide: true
    address: Via Benedetto Croce and Via San Biagio dei Librai
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The name means Naples-splitter, and from above this narrow street does cut the old city in
      two, following a line laid down by Greek settlers. On the ground it is a run of churches,
      worn palace doorways, pastry shops and shrines to saints and Maradona. Start at Piazza del
      Gesù Nuovo and walk east, turning up San Gregorio Armeno for the nativity workshops.
    highlights:
      - The crib makers of Via San Gregorio Armeno
      - The studded front of the Gesù Nuovo
    tips:
      - Listen for scooters, and keep your phone out of your back pocket
  - id: naples-pompeii
    name: Pompeii
    localName: Parco Archeologico di Pompei
    category: history
    kind: ruins
    lat: 40.7506
    lon: 14.4897
    wide: true
    address: Via Villa dei Misteri 2, Pompei
    visitMinutes: 240
    popularity: 5
    paid: true
    price: 20
    hours: 'Apr-Oct Mo-Su 09:00-19:00; Nov-Mar Mo-Su 09:00-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://pompeiisites.org
    description: >-
      Vesuvius buried this town in AD 79, and about two thirds of it has been dug out again. You
      walk rutted streets past bakeries, bars, baths and houses with paintings still on the walls,
      and come upon plaster casts of people who did not get away. The site is enormous and tiring;
      choose a handful of houses rather than trying for them all.
    highlights:
      - The House of the Vettii
      - The Forum, with Vesuvius behind
      - The Garden of the Fugitives
    tips:
      - The Circumvesuviana train to Pompei Scavi takes about 40 minutes
      - Daily numbers are capped, so book, and bring a hat
    wikidata: Q43332
  - id: naples-herculaneum
    name: Herculaneum
    localName: Parco Archeologico di Ercolano
    category: history
    kind: ruins
    lat: 40.8060
    lon: 14.3475
    address: Corso Resina 187, Ercolano
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 16
    hours: 'Apr-Oct Mo-Su 08:30-19:30; Nov-Mar Mo-Su 08:30-17:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://ercolano.cultura.gov.it
    description: >-
      The eruption that destroyed Pompeii sealed this smaller seaside town under some twenty metres
      of volcanic material, preserving upper floors, wooden screens and even beds. The excavated
      streets lie in a pit below the modern suburb and can be seen in half a day. Along the ancient
      shore are the boat sheds where about three hundred people died waiting for rescue.
    highlights:
      - The mosaic in the House of Neptune and Amphitrite
      - The boat sheds
    tips:
      - It is a ten-minute walk downhill from Ercolano Scavi station
  - id: naples-via-dei-tribunali
    name: Via dei Tribunali
    category: food
    kind: restaurants
    lat: 40.8508
    lon: 14.2568
    wide: true
    address: Via dei Tribunali
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '11:30-23:00'
    stepFree: partial
    description: >-
      The main street of the Greek and Roman city is now the main street of pizza. Several of the
      best-known pizzerias in Naples stand within a few hundred metres, turning out soft, blistered
      margheritas in about ninety seconds each. If the queues are too long, buy from a street
      counter: a small pizza folded in four, a fried one, or a paper cone of seafood.
    highlights:
      - Pizza a portafoglio, folded to eat on foot
      - A frittatina of fried pasta
    tips:
      - Give your name at the door, and come at noon for the shortest wait
  - id: naples-pignasecca-market
    name: Pignasecca Market
    localName: Mercato della Pignasecca
    category: food
    kind: market
    lat: 40.8457
    lon: 14.2478
    wide: true
    address: Via Pignasecca
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Sa 08:00-19:00; Su 08:00-13:00'
    stepFree: partial
    description: >-
      This old street market runs from Via Toledo up to Montesanto station, so commuters and
      scooters squeeze through the shoppers all day. Clams squirt in plastic basins, tripe hangs in
      windows decorated with lemons, and grocers sell buffalo mozzarella made that morning. It is
      short, cheap and not arranged for visitors, and the fry shops make it a good stop for a
      standing lunch.
    highlights:
      - A cone of fried anchovies
      - Fresh buffalo mozzarella
    tips:
      - Mornings are best; bring small notes
  - id: naples-cathedral
    name: Naples Cathedral
    localName: Duomo di Napoli
    category: architecture
    kind: church
    lat: 40.8525
    lon: 14.2595
    address: Via Duomo 147
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:30-13:00,14:30-19:30'
    stepFree: partial
    description: >-
      Behind a nineteenth-century front is a Gothic cathedral whose real centre is a side chapel,
      heavy with silver and frescoes, belonging to San Gennaro. Phials of the saint's blood are
      kept there and brought out three times a year, when crowds wait for it to turn liquid. Off
      the other aisle is the much older basilica of Santa Restituta, with an early Christian
      baptistery.
    highlights:
      - The Chapel of San Gennaro
      - Mosaics in the baptistery
    tips:
      - Expect huge crowds on 19 September, the saint's day
  - id: naples-santa-chiara
    name: Santa Chiara Cloister
    localName: Chiostro di Santa Chiara
    category: architecture
    kind: garden
    lat: 40.8469
    lon: 14.2529
    address: Via Santa Chiara 49c
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 7
    hours: 'Mo-Sa 09:30-17:00; Su 10:00-14:00'
    stepFree: partial
    website: https://www.monasterodisantachiara.it
    description: >-
      The nuns' cloister behind this Gothic church was redone around 1740 with pillars and benches
      covered in painted tiles. Vines and lemons climb the columns, and the seats show fishing,
      dancing and country life, with hardly a religious scene among them. It survived the 1943 air
      raid that gutted the church, and is the most peaceful place in the old centre.
    highlights:
      - The majolica benches
      - Remains of a Roman bathhouse
    tips:
      - The church is free but closes in the early afternoon
    wikidata: Q810104
  - id: naples-naples-underground
    name: Naples Underground
    localName: Napoli Sotterranea
    category: history
    kind: cave
    lat: 40.8511
    lon: 14.2567
    address: Piazza San Gaetano 68
    visitMinutes: 100
    popularity: 4
    paid: true
    price: 15
    hours: 'Mo-Su 10:00-18:00'
    stepFree: none
    website: https://www.napolisotterranea.org
    description: >-
      The Greeks quarried the soft yellow rock beneath the city, the Romans turned the holes into
      cisterns, and Neapolitans sheltered in them from wartime bombing. A guided tour descends
      about forty metres to see all three periods, with an optional squeeze along a water channel
      barely shoulder-wide. It ends in a nearby house, where a trapdoor leads into part of the
      Roman theatre.
    highlights:
      - The water-filled cistern
      - The theatre under a bedroom floor
    tips:
      - English tours leave about every two hours; bring a jumper
  - id: naples-catacombs-of-san-gennaro
    name: Catacombs of San Gennaro
    localName: Catacombe di San Gennaro
    category: history
    kind: cave
    lat: 40.8642
    lon: 14.2476
    address: Via Capodimonte 13
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 13
    hours: 'Mo,Tu,Th-Su 10:00-17:00'
    stepFree: partial
    website: https://catacombedinapoli.it
    description: >-
      Unlike the cramped tunnels of Rome, these catacombs are high, wide halls cut into the
      hillside on two levels, with whole underground churches among the graves. Frescoes and
      mosaics from the first Christian centuries include the earliest known portrait of the city's
      patron saint. Tours are run by a cooperative of young people from the Sanità district below,
      and are unusually good.
    highlights:
      - The fifth-century portrait of San Gennaro
      - The Crypt of the Bishops
    tips:
      - Book a tour in English; the ticket also covers the San Gaudioso catacombs
    wikidata: Q3663206
  - id: naples-castel-sant-elmo
    name: Castel Sant'Elmo
    category: viewpoints
    kind: castle
    lat: 40.8436
    lon: 14.2393
    address: Via Tito Angelini 22
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 5
    hours: 'Mo-Su 08:30-19:30'
    stepFree: partial
    description: >-
      A star-shaped fortress, partly carved out of the rock, sits on top of the Vomero hill and
      long served as a prison. There is little inside apart from a small museum of
      twentieth-century art; you come to walk the ramparts. They give the full sweep of the bay,
      with Vesuvius, Capri and the dark line of Spaccanapoli. The former monastery of San Martino
      is next door.
    highlights:
      - The circuit of the ramparts
      - The cloisters of San Martino, on a separate ticket
    tips:
      - Take the Montesanto funicular up, and walk down the Pedamentina steps by day
    wikidata: Q1048627
  - id: naples-piazza-del-plebiscito
    name: Piazza del Plebiscito
    category: architecture
    kind: square
    lat: 40.8359
    lon: 14.2488
    address: Piazza del Plebiscito
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      After the alleys of the old centre, this huge empty square comes as a shock. A curved
      colonnade and a church modelled on the Pantheon face the Royal Palace, with statues of eight
      kings of Naples along its front. Just around the corner are the San Carlo opera house, the
      glass-roofed Galleria Umberto I and Gambrinus, the grandest of the city's cafés.
    highlights:
      - The dome of San Francesco di Paola
      - Galleria Umberto I
    tips:
      - Coffee costs far less standing at the bar than at a table
    wikidata: Q1047594
  - id: naples-castel-dell-ovo
    name: Castel dell'Ovo and the Seafront
    localName: Castel dell'Ovo
    category: viewpoints
    kind: castle
    lat: 40.8283
    lon: 14.2477
    address: Via Eldorado, Borgo Marinari
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The oldest castle in Naples stands on an islet, and is named after an egg that Virgil
      supposedly hid in the foundations to keep the city safe. A causeway leads out to its walls
      and to a little marina ringed with fish restaurants. From here the seafront runs west to
      Mergellina, and half the city walks it at dusk, with Vesuvius across the water.
    highlights:
      - The boats of Borgo Marinari
      - Sunset from Via Partenope
    tips:
      - The interior has had long closures for restoration; these hours are for the causeway and seafront
    wikidata: Q645041
  - id: naples-spanish-quarter
    name: Spanish Quarter
    localName: Quartieri Spagnoli
    category: neighbourhoods
    kind: street
    lat: 40.8420
    lon: 14.2463
    wide: true
    address: West of Via Toledo
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Laid out in the sixteenth century to house Spanish troops, this steep grid of alleys is among
      the most densely inhabited parts of the city. Front rooms open straight on to the street
      under lines of washing and football bunting. Long avoided by visitors, it now has cheap
      trattorias and spritz bars, and a steady pilgrimage to the Maradona mural on Via Emanuele De
      Deo.
    highlights:
      - The Maradona mural and shrine
      - The blue mosaics of Toledo metro station
    tips:
      - These are people's homes, so ask before photographing doorways
  - id: naples-piazza-bellini
    name: Piazza Bellini
    category: nightlife
    kind: bars
    lat: 40.8499
    lon: 14.2521
    address: Piazza Vincenzo Bellini
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      By day this small leafy square near the music conservatory is a place for coffee beside a
      sunken stretch of the ancient Greek city wall. After dark it fills with students and
      musicians, until the crowd spills across the road. The bookish cafés along one side have
      tables and table prices; most people buy a beer or spritz from a hatch and stand.
    highlights:
      - The Greek walls
      - A late drink under the café creepers
    tips:
      - It gets going after 22:00 at weekends
    wikidata: Q1235318
  - id: naples-capodimonte
    name: Capodimonte Museum
    localName: Museo di Capodimonte
    category: museums
    kind: palace
    lat: 40.8670
    lon: 14.2503
    address: Via Miano 2
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 15
    hours: 'Mo,Tu,Th-Su 08:30-19:30; Jan 01,Dec 25 off'
    stepFree: full
    website: https://capodimonte.cultura.gov.it
    description: >-
      The Bourbon kings built this red palace on a hill to house the Farnese pictures that they had
      inherited, and it is now one of Italy's largest galleries and among its least crowded.
      Titian, Masaccio and Parmigianino lead on to Caravaggio and the Neapolitan painters who
      followed him. The old hunting woods around it are a free park with views over the bay.
    highlights:
      - Titian's Danaë
      - Artemisia Gentileschi's Judith
    tips:
      - Rooms close in turn for works, so check what is on show
      - Take a bus or taxi up the hill
    wikidata: Q290549
