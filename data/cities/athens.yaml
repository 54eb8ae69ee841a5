id: athens
name: Athens
countryCode: GR
lat: 37.9755
lon: 23.7300
timeZone: Europe/Athens
summary: The Acropolis and the ruins of classical Greece, in the middle of a busy modern city that eats outdoors and stays up late.
signatureId: athens-acropolis
roomPrices: { backpacker: 50, comfort: 120, luxury: 350 }
districts:
  - { name: Plaka, lat: 37.9725, lon: 23.7305 }
  - { name: Monastiraki, lat: 37.9765, lon: 23.7255 }
  - { name: Syntagma, lat: 37.9755, lon: 23.7340 }
  - { name: Koukaki, lat: 37.9650, lon: 23.7245 }
  - { name: Psyrri, lat: 37.9785, lon: 23.7235 }
  - { name: Kolonaki, lat: 37.9780, lon: 23.7425 }
attractions:
  - id: athens-acropolis
    name: Acropolis
    localName: Ακρόπολη
    aliases:
      - Parthenon
    category: history
    kind: temple
    lat: 37.9717
    lon: 23.7261
    address: Dionysiou Areopagitou
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 30
    hours: 'Apr-Aug Mo-Su 08:00-20:00; Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-18:00; Nov-Mar Mo-Su 08:00-17:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      The marble temples on this rock were built in the fifth century BC, when Athens was at the
      height of its power. You climb through the Propylaea gateway to the Parthenon, still immense
      despite an explosion in 1687, and the Erechtheion with its porch of maidens. The ticket
      includes the slopes, where the Theatre of Dionysus saw the first performances of the great
      Greek tragedies.
    highlights:
      - The Parthenon
      - The porch of the Erechtheion
      - The Theatre of Dionysus
    tips:
      - Book a timed slot, ideally 08:00 or late afternoon
      - The rock is slippery and shadeless, and may close at midday in heatwaves
    wikidata: Q131013
  - id: athens-acropolis-museum
    name: Acropolis Museum
    localName: Μουσείο Ακρόπολης
    category: museums
    kind: museum
    lat: 37.9684
    lon: 23.7285
    address: Dionysiou Areopagitou 15
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 20
    hours: 'Apr-Oct Mo 09:00-17:00; Apr-Oct Tu-Th,Sa,Su 09:00-20:00; Nov-Mar Mo-Th 09:00-17:00; Nov-Mar Sa,Su 09:00-20:00; Fr 09:00-22:00; Jan 01,May 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.theacropolismuseum.gr
    description: >-
      The sculpture from the Acropolis is shown in daylight in this glass building of 2009, raised
      on pillars over an excavated neighbourhood. Smiling archaic figures, some with traces of
      paint, stand freely in the first gallery. The top floor lays out the Parthenon frieze at full
      size, in sight of the temple, with white plaster casts standing in for the pieces held in
      London.
    highlights:
      - The five original Caryatids
      - The Parthenon Gallery
      - The excavation under the building
    tips:
      - It needs its own ticket, and makes a cool refuge after a morning on the rock
    wikidata: Q421084
  - id: athens-ancient-agora
    name: Ancient Agora
    localName: Αρχαία Αγορά
    category: history
    kind: ruins
    lat: 37.9750
    lon: 23.7225
    address: Adrianou 24
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 20
    hours: 'Apr-Aug Mo-Su 08:00-20:00; Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-18:00; Nov-Mar Mo-Su 08:00-17:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      This was the marketplace and civic centre of classical Athens, where Socrates argued and
      citizens served on juries. Most of it is now foundations among olive trees, but the Temple of
      Hephaestus is the best preserved in Greece. The rebuilt Stoa of Attalos holds a small museum
      of democracy's equipment, including a machine for choosing jurors and potsherds used to vote
      men into exile.
    highlights:
      - The Temple of Hephaestus
      - The colonnade of the Stoa of Attalos
    tips:
      - Look out for tortoises; the museum opens later on Tuesdays
    wikidata: Q395367
  - id: athens-plaka
    name: Plaka
    localName: Πλάκα
    category: neighbourhoods
    kind: street
    lat: 37.9725
    lon: 23.7300
    wide: true
    address: Around Adrianou and Kydathinaion
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The old town under the Acropolis is a tangle of lanes with low neoclassical houses, Byzantine
      chapels and stray pieces of antiquity. Its two main streets are solid souvenir shops, so head
      uphill. At the top is Anafiotika, a cluster of tiny whitewashed cottages built in the
      nineteenth century by masons from the island of Anafi, where the paths are barely a metre
      wide.
    highlights:
      - The alleys of Anafiotika
      - The café steps of Mnisikleous Street
    tips:
      - People live in Anafiotika, so keep your voice down
  - id: athens-national-archaeological-museum
    name: National Archaeological Museum
    localName: Εθνικό Αρχαιολογικό Μουσείο
    category: museums
    kind: museum
    lat: 37.9892
    lon: 23.7325
    address: 28is Oktovriou (Patision) 44
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 20
    hours: 'Apr-Oct Mo,We-Su 08:00-20:00; Nov-Mar Mo,We-Su 08:30-15:30; Tu 13:00-20:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.namuseum.gr
    description: >-
      The greatest finds from all over Greece are gathered in this old-fashioned neoclassical
      building. Gold from the graves of Mycenae faces you as you enter; around it, rooms of
      sculpture run from stiff early youths to bronzes hauled from the sea. Seek out the corroded
      gears of the Antikythera mechanism, an ancient astronomical calculator, and the Bronze Age
      frescoes from Santorini upstairs.
    highlights:
      - The Mask of Agamemnon
      - The Artemision bronze god
      - The Antikythera mechanism
    tips:
      - A major rebuilding is planned, so check which galleries are open
    wikidata: Q637187
  - id: athens-temple-of-olympian-zeus
    name: Temple of Olympian Zeus
    localName: Ναός του Ολυμπίου Διός
    category: history
    kind: ruins
    lat: 37.9694
    lon: 23.7331
    address: Leoforos Vasilissis Olgas
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 20
    hours: 'Apr-Aug Mo-Su 08:00-20:00; Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-18:00; Nov-Mar Mo-Su 08:00-15:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      The largest temple in Greece took more than six centuries to build and was finished by the
      emperor Hadrian. Of its 104 Corinthian columns, each seventeen metres high, fifteen are
      standing and one lies in slices where a storm threw it in 1852. There is little else on the
      site, and the ticket is dear for what you can largely see through the fence.
    highlights:
      - The fallen column
      - Hadrian's Arch, free on the pavement outside
    tips:
      - Some columns may be in scaffolding; look before you pay
    wikidata: Q1123019
  - id: athens-panathenaic-stadium
    name: Panathenaic Stadium
    localName: Παναθηναϊκό Στάδιο
    aliases:
      - Kallimarmaro
    category: history
    kind: stadium
    lat: 37.9683
    lon: 23.7411
    address: Leoforos Vasileos Konstantinou
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 12
    hours: 'Mar-Oct Mo-Su 08:00-19:00; Nov-Feb Mo-Su 08:00-17:00'
    stepFree: partial
    website: https://www.panathenaicstadium.gr
    description: >-
      An ancient stadium was rebuilt entirely in white marble for the first modern Olympic Games in
      1896, and the Athens Marathon still finishes in its long hairpin. You can run on the track,
      pose on the podium and climb to the top row for a view of the Acropolis. The athletes' tunnel
      leads to a small room of Olympic torches and posters.
    highlights:
      - A lap of the track
      - The collection of Olympic torches
    tips:
      - The marble glares at midday and the steps are steep
    wikidata: Q208811
  - id: athens-syntagma-square
    name: Syntagma Square
    localName: Πλατεία Συντάγματος
    category: history
    kind: square
    lat: 37.9756
    lon: 23.7347
    address: Plateia Syntagmatos
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The city's central square lies below the Parliament, built as a palace for the first king of
      modern Greece. People gather at the top to watch the Evzones, guards in kilts and pompommed
      shoes, who change places before the Tomb of the Unknown Soldier with a very slow,
      high-kicking march. The metro station beneath displays graves and water pipes found while it
      was being dug.
    highlights:
      - The changing of the guard, every hour on the hour
      - The finds in the metro station
    tips:
      - The full ceremony with a band is on Sunday at 11:00
    wikidata: Q1137997
  - id: athens-national-garden
    name: National Garden
    localName: Εθνικός Κήπος
    category: nature
    kind: garden
    lat: 37.9735
    lon: 23.7378
    wide: true
    address: Leoforos Vasilissis Amalias 1
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: 'Apr-Sep Mo-Su 07:00-19:30; Oct-Mar Mo-Su 07:00-17:30'
    stepFree: partial
    description: >-
      Queen Amalia had these gardens planted behind the palace around 1840, with species shipped in
      from around the world. They are now dense, slightly unkempt and several degrees cooler than
      the streets outside. Winding gravel paths pass ponds of ducks and terrapins, a playground and
      fragments of Roman mosaic, while green parakeets screech overhead. It is the pleasant way to
      walk from Syntagma to the stadium.
    highlights:
      - The row of tall palms at the entrance
      - The yellow Zappeion hall to the south
    tips:
      - The gates shut at sunset
    wikidata: Q646284
  - id: athens-lycabettus-hill
    name: Lycabettus Hill
    localName: Λυκαβηττός
    category: viewpoints
    kind: hill
    lat: 37.9819
    lon: 23.7432
    wide: true
    address: Above Aristippou, Kolonaki
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      At 277 metres, this pine-skirted limestone cone is the highest point in central Athens, and
      one of the few from which you look down on the Acropolis. The white chapel of St George and a
      small terrace occupy the summit, with the city spreading to the mountains and the ships off
      Piraeus. A zigzag path climbs it in about half an hour.
    highlights:
      - Sunset over the Acropolis and the sea
      - The chapel of St George
    tips:
      - A paid funicular runs from Aristippou Street, in a tunnel with no view
  - id: athens-philopappos-hill
    name: Philopappos Hill
    localName: Λόφος Φιλοπάππου
    category: viewpoints
    kind: hill
    lat: 37.9672
    lon: 23.7214
    wide: true
    address: Off Dionysiou Areopagitou
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      The best level view of the Parthenon is from this wooded hill just to the south-west, named
      after a Roman-era prince whose marble tomb stands on top. Paths paved by the architect
      Dimitris Pikionis in the 1950s wind up past rock-cut rooms known, doubtfully, as the prison
      of Socrates. On the next rise is the Pnyx, where the citizens' assembly met.
    highlights:
      - The Acropolis in late afternoon light
      - The speakers' platform on the Pnyx
    tips:
      - Paths are mostly unlit, so come down before dark
    wikidata: Q1760491
  - id: athens-monastiraki-flea-market
    name: Monastiraki Flea Market
    localName: Μοναστηράκι
    category: shopping
    kind: market
    lat: 37.9764
    lon: 23.7240
    wide: true
    address: Ifaistou and Plateia Avissinias
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-19:00'
    stepFree: partial
    description: >-
      From Monastiraki Square, with its Ottoman mosque and sunken church, a narrow street of shops
      runs west selling sandals, T-shirts and army surplus. The real flea market is further in, on
      Avissinias Square, where dealers pile up furniture, brass, records and old photographs. On
      Sunday mornings extra sellers spread their things along the pavements, and the whole quarter
      turns out to look.
    highlights:
      - The junk dealers of Avissinias Square
      - Souvlaki on Mitropoleos Street
    tips:
      - Sunday morning is best; beware of pickpockets around the metro
    wikidata: Q1235440
  - id: athens-central-market
    name: Athens Central Market
    localName: Βαρβάκειος Αγορά
    aliases:
      - Varvakios Agora
    category: food
    kind: market
    lat: 37.9803
    lon: 23.7272
    address: Athinas 42
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Mo-Sa 07:00-17:00'
    stepFree: partial
    description: >-
      The nineteenth-century market hall is loud, wet underfoot and not for the squeamish: whole
      lambs hang in the side aisles and fishmongers bellow in the middle. Fruit and olives are
      across the road, and Evripidou Street around the corner smells of oregano and cured beef. A
      few plain cookshops in and around the hall serve grilled sardines, chickpeas and tripe soup.
    highlights:
      - The fish hall
      - The spice shops of Evripidou Street
    tips:
      - Go in the morning and wear closed shoes
  - id: athens-psyrri
    name: Psyrri
    localName: Ψυρρή
    aliases:
      - Psiri
    category: food
    kind: restaurants
    lat: 37.9783
    lon: 23.7240
    wide: true
    address: Around Plateia Iroon
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: '18:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Leather workers and tinsmiths still have shops in these graffiti-covered lanes north of
      Monastiraki, but at night the tables take over. Tavernas around Iroon Square serve meze,
      small shared plates, with ouzo or jugs of house wine, and several have musicians playing
      rebetiko, the Greek urban blues. It is scruffier than Plaka, and you are more likely to be
      sitting next to Athenians.
    highlights:
      - Meze with live bouzouki
      - Custard-filled bougatsa on Iroon Square
    tips:
      - Greeks dine from 21:00, so tables are easy before then
  - id: athens-gazi
    name: Gazi
    localName: Γκάζι
    category: nightlife
    kind: music
    lat: 37.9785
    lon: 23.7118
    wide: true
    address: Around Kerameikos metro station
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '19:00-03:00'
    evening: true
    stepFree: full
    description: >-
      The district takes its name from the old city gasworks, whose chimneys and gasholders are now
      lit up as the Technopolis arts centre and host open-air concerts in summer. Bars, roof
      terraces and clubs surround the square by the metro station, and the side streets are the
      centre of gay nightlife in Athens. The crowd is young, and little happens before midnight.
  - id: athens-roman-agora
    name: Roman Agora
    localName: Ρωμαϊκή Αγορά
    category: history
    kind: ruins
    lat: 37.9742
    lon: 23.7261
    address: Polygnotou 3
    visitMinutes: 35
    popularity: 3
    paid: true
    price: 10
    hours: 'Apr-Aug Mo-Su 08:00-20:00; Sep Mo-Su 08:00-19:00; Oct Mo-Su 08:00-18:00; Nov-Mar Mo-Su 08:00-15:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      Julius Caesar and Augustus paid for this colonnaded market court, entered through a Doric
      gate that still stands. The thing to see is the Tower of the Winds at the far end, an
      octagonal marble building that combined sundials, a water clock and a weather vane. Each face
      carries a carving of the wind that blows from that side. An Ottoman mosque occupies one
      corner.
    highlights:
      - The Tower of the Winds
      - The Gate of Athena Archegetis
    tips:
      - Much can be seen free from the surrounding lanes
    wikidata: Q1435551
  - id: athens-benaki-museum
    name: Benaki Museum
    localName: Μουσείο Μπενάκη
    category: museums
    kind: museum
    lat: 37.9760
    lon: 23.7404
    address: Koumpari 1
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 12
    hours: 'Mo,We,Fr,Sa 10:00-18:00; Th 10:00-24:00; Su 10:00-16:00'
    stepFree: full
    website: https://www.benaki.org
    description: >-
      A cotton merchant's son gave his family mansion and collection to the nation, and it is the
      best place to learn what happened in Greece after antiquity. The floors rise from prehistoric
      gold through Byzantine icons to village costumes and relics of the War of Independence. Two
      carved and painted reception rooms were brought whole from eighteenth-century houses in the
      north.
    highlights:
      - The reception rooms from Kozani
      - Early icons by El Greco
    tips:
      - The terrace café overlooks the National Garden
  - id: athens-museum-of-cycladic-art
    name: Museum of Cycladic Art
    localName: Μουσείο Κυκλαδικής Τέχνης
    category: museums
    kind: gallery
    lat: 37.9757
    lon: 23.7423
    address: Neofytou Douka 4
    visitMinutes: 70
    popularity: 2
    paid: true
    price: 12
    hours: 'Mo,We,Fr,Sa 10:00-17:00; Th 10:00-20:00; Su 11:00-17:00'
    stepFree: full
    website: https://cycladic.gr
    description: >-
      The marble figures made in the Aegean islands more than four thousand years ago, with folded
      arms and blank, tilted faces, look as though they were carved in the twentieth century. This
      private museum shows one of the best collections of them on a single, carefully lit floor.
      Other floors cover Cyprus and daily life in ancient Greece, explained clearly enough for
      children.
    wikidata: Q1230253
  - id: athens-kerameikos
    name: Kerameikos
    localName: Κεραμεικός
    category: history
    kind: cemetery
    lat: 37.9781
    lon: 23.7180
    address: Ermou 148
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 10
    hours: 'Apr-Oct Mo,We-Su 08:00-18:00; Nov-Mar Mo,We-Su 08:00-15:00; Jan 01,Mar 25,May 01,Dec 25,Dec 26 off'
    stepFree: partial
    website: https://hhticket.gr
    description: >-
      Ancient Athens buried its dead just outside the main gates, in the potters' quarter, and this
      green hollow preserves both the city wall and a street of tombs. The carved gravestones show
      quiet farewells between husbands, wives and children. The originals, with a great marble
      bull, are in the small museum. Ten minutes from Monastiraki, it is usually almost empty.
  - id: athens-stavros-niarchos-cultural-centre
    name: Stavros Niarchos Cultural Centre
    localName: Κέντρο Πολιτισμού Ίδρυμα Σταύρος Νιάρχος
    category: family
    kind: park
    lat: 37.9397
    lon: 23.6917
    wide: true
    address: Leoforos Syngrou 364, Kallithea
    visitMinutes: 90
    popularity: 2
    paid: false
    hours: 'Mo-Su 06:00-24:00'
    stepFree: full
    website: https://www.snfcc.org
    description: >-
      Renzo Piano put the national opera and library under an artificial hill near the coast, so
      that you walk up through olives and lavender and find yourself on the roof. The terrace there
      looks to the sea one way and the Acropolis the other. Below are playgrounds, a long canal
      with dancing fountains and frequent free concerts. Athenian families come in the cool of the
      evening.
    wikidata: Q17511186
