id: salzburg
name: Salzburg
countryCode: AT
lat: 47.8000
lon: 13.0450
timeZone: Europe/Vienna
summary: Mozart's small baroque home town sits between a river and a cliff-top fortress, with the Alps at the end of the street.
signatureId: salzburg-hohensalzburg-fortress
roomPrices: { backpacker: 80, comfort: 170, luxury: 430 }
districts:
  - { name: Altstadt, lat: 47.7990, lon: 13.0450 }
  - { name: Neustadt, lat: 47.8065, lon: 13.0450 }
  - { name: Nonntal, lat: 47.7920, lon: 13.0530 }
  - { name: Mülln, lat: 47.8060, lon: 13.0330 }
  - { name: Riedenburg, lat: 47.7960, lon: 13.0330 }
  - { name: Elisabeth-Vorstadt, lat: 47.8140, lon: 13.0430 }
attractions:
  - id: salzburg-hohensalzburg-fortress
    name: Hohensalzburg Fortress
    localName: Festung Hohensalzburg
    category: history
    kind: castle
    lat: 47.7950
    lon: 13.0473
    address: Mönchsberg 34
    visitMinutes: 120
    popularity: 5
    paid: true
    price: 19
    hours: 'May-Sep Mo-Su 08:30-20:00; Oct-Apr Mo-Su 09:30-17:00'
    stepFree: partial
    website: https://www.festung-hohensalzburg.at
    description: >-
      The prince-archbishops began their white fortress in 1077 and kept enlarging it for six
      centuries; no attacker ever took it by force. A funicular climbs to it in under a minute.
      Inside are a village-like courtyard, small museums of arms and puppets, and late Gothic state
      rooms with gold-studded blue ceilings. The greatest reward is the watchtower, with the domes
      on one side and the Alps on the other.
    highlights:
      - The view from the Reckturm
      - The tiled stove in the Golden Chamber
    tips:
      - The all-inclusive ticket covers the funicular and state rooms; walking up costs less.
    wikidata: Q679292
  - id: salzburg-mirabell-gardens
    name: Mirabell Palace and Gardens
    localName: Schloss Mirabell
    category: nature
    kind: garden
    lat: 47.8055
    lon: 13.0420
    address: Mirabellplatz 4
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: 'Mo-Su 06:00-20:00'
    stepFree: full
    description: >-
      Archbishop Wolf Dietrich built the first palace here in 1606 for Salome Alt, the mother of
      his fifteen children. Its formal garden is aligned so that the flower beds lead the eye
      straight to the cathedral and fortress. Film lovers will know the Pegasus fountain and steps
      from Do-Re-Mi in The Sound of Music. The palace is now the mayor's office, with a marble hall
      used for weddings.
    highlights:
      - The fortress view from the Rose Hill
      - The garden of stone dwarfs
      - The cherub staircase
    tips:
      - Come before 09:00 to beat the tour groups; the gates shut at dusk.
    wikidata: Q688546
  - id: salzburg-mozarts-birthplace
    name: Mozart's Birthplace
    localName: Mozarts Geburtshaus
    category: museums
    kind: museum
    lat: 47.8000
    lon: 13.0435
    address: Getreidegasse 9
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 15
    hours: 'Mo-Su 09:00-17:30'
    stepFree: none
    website: https://mozarteum.at
    description: >-
      Mozart was born on 27 January 1756 in a third-floor flat of this yellow house, and lived here
      until he was seventeen. The low, creaking rooms display family portraits, letters, locks of
      hair and the small violin that he played as a child. Lower floors cover his operas with model
      stage sets. There is little furniture and much reading, so enthusiasts get the most from it.
    highlights:
      - His childhood violin
      - Joseph Lange's unfinished portrait
    tips:
      - A combined ticket includes the Mozart Residence across the river.
    wikidata: Q3327039
  - id: salzburg-getreidegasse
    name: Getreidegasse
    category: shopping
    kind: street
    lat: 47.8001
    lon: 13.0420
    wide: true
    address: Getreidegasse
    visitMinutes: 40
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The old town's main street is a narrow canyon of tall merchants' houses, hung from end to end
      with wrought-iron shop signs; even the fast-food chain has one. A few old trades survive
      among the international names, including an umbrella maker and a tiny spirits shop. Duck into
      the passages that run through the buildings to find arcaded courtyards and a hatch selling
      Bosna sausages.
    highlights:
      - The guild signs
      - The through-house courtyards
    tips:
      - Look above the doors for the wire bell pulls that ran to each floor.
  - id: salzburg-cathedral
    name: Salzburg Cathedral
    localName: Salzburger Dom
    category: architecture
    kind: church
    lat: 47.7979
    lon: 13.0465
    address: Domplatz 1a
    visitMinutes: 35
    popularity: 5
    paid: true
    price: 5
    hours: 'Mar-Oct,Dec Mo-Sa 09:00-18:00; Jan,Feb,Nov Mo-Sa 09:00-17:00; Mar-Oct,Dec Su 13:00-18:00; Jan,Feb,Nov Su 13:00-17:00'
    stepFree: full
    website: https://www.salzburger-dom.at
    description: >-
      Consecrated in 1628, this was among the first great Italian baroque churches north of the
      Alps. The nave is white, its stucco outlined in black, and light pours in from a dome rebuilt
      after a bomb fell through it in 1944. Mozart was baptised in the bronze font by the door and
      later worked here as organist. Four small organs face one another around the crossing.
    highlights:
      - The medieval font on its lions
      - The crossing and dome
    tips:
      - A short organ recital is given around noon on most weekdays, with its own ticket.
  - id: salzburg-domquartier
    name: DomQuartier
    aliases:
      - Salzburg Residenz
    category: museums
    kind: palace
    lat: 47.7984
    lon: 13.0455
    address: Residenzplatz 1
    visitMinutes: 100
    popularity: 3
    paid: true
    price: 15
    hours: 'Sep-Jun We-Mo 10:00-17:00; Jul,Aug Mo-Su 10:00-18:00; Dec 24 off'
    stepFree: partial
    website: https://www.domquartier.at
    description: >-
      One upstairs circuit links the archbishops' palace, the cathedral and St Peter's Abbey,
      following corridors that let the rulers move between them without touching the street. It
      begins in state rooms where the young Mozart performed, continues through a picture gallery
      and crosses a terrace above the squares. The surprise is stepping out into the cathedral's
      organ loft, high above the nave.
    highlights:
      - The state rooms
      - The organ loft
      - The cabinet of curiosities
    tips:
      - The route is over a kilometre long and runs one way.
  - id: salzburg-st-peters-abbey
    name: St Peter's Abbey and Cemetery
    localName: Erzabtei St. Peter
    category: history
    kind: cemetery
    lat: 47.7969
    lon: 13.0450
    address: Sankt-Peter-Bezirk 1
    visitMinutes: 45
    popularity: 4
    paid: false
    hours: 'Apr-Sep Mo-Su 08:00-20:00; Oct-Mar Mo-Su 08:00-18:00'
    stepFree: partial
    website: https://www.erzabtei.at
    description: >-
      Benedictine monks have lived at the foot of the Mönchsberg since about 696. Their church is
      Romanesque beneath a coat of green and white rococo, and beside it lies a small cemetery of
      iron crosses, each grave planted like a window box. Mozart's sister Nannerl is buried here.
      Steps cut inside the cliff lead up to hermits' chapels, known as the catacombs, for a small
      fee.
    highlights:
      - The family vaults behind wrought-iron grilles
      - The rock-cut chapels
    tips:
      - The abbey's water-powered bakery by the gate sells bread from a wood oven.
    wikidata: Q675735
  - id: salzburg-hellbrunn-palace
    name: Hellbrunn Palace and Trick Fountains
    localName: Schloss Hellbrunn
    category: family
    kind: fountain
    lat: 47.7622
    lon: 13.0608
    address: Fürstenweg 37
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 16.5
    hours: 'Apr,Oct Mo-Su 09:30-17:30; May,Jun,Sep Mo-Su 09:30-18:30; Jul,Aug Mo-Su 09:30-19:00'
    stepFree: partial
    website: https://www.hellbrunn.at
    description: >-
      Archbishop Markus Sittikus built this pleasure villa in the 1610s and rigged its garden to
      soak his guests. The jokes still work: water shoots from the stools of a stone dining table,
      from antlers and from the path behind you. Between drenchings there are grottoes and a
      water-driven theatre of tiny townspeople. The large free park contains the gazebo from The
      Sound of Music.
    highlights:
      - The Prince's Table
      - The Mechanical Theatre
    tips:
      - Bus 25 comes from the centre; keep your phone somewhere dry.
      - The fountains are closed from November until late March.
    wikidata: Q115593
  - id: salzburg-mozart-residence
    name: Mozart Residence
    localName: Mozart-Wohnhaus
    category: museums
    kind: museum
    lat: 47.8027
    lon: 13.0439
    address: Makartplatz 8
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 15
    hours: 'Mo-Su 09:00-17:30'
    stepFree: partial
    website: https://mozarteum.at
    description: >-
      The Mozarts moved across the river in 1773 to this eight-room flat in a former dancing
      master's house, and Wolfgang wrote symphonies and violin concertos here before leaving for
      Vienna. Much of it was bombed in 1944 and later rebuilt. Roomier and calmer than the
      birthplace, it shows his own fortepiano and the rude painted targets that the family used for
      air-gun parties.
    highlights:
      - Mozart's fortepiano
      - The Magic Flute summer house in the courtyard
    tips:
      - Use the audio guide, which includes plenty of music.
  - id: salzburg-monchsberg
    name: Mönchsberg
    category: viewpoints
    kind: hill
    lat: 47.8005
    lon: 13.0380
    wide: true
    address: Gstättengasse 13
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The old town backs on to a sheer ridge whose top is unexpectedly rural, with beech woods,
      meadows and stretches of medieval wall. A lift inside the rock rises to the terrace of the
      modern art museum, which has the classic view of domes, river and fortress in one frame. From
      there an easy path leads along the ridge to the fortress in about half an hour.
    highlights:
      - The terrace of the Museum der Moderne
      - The Alps from the Richterhöhe
    tips:
      - The lift costs a few euros; steps from Toscaninihof are free.
  - id: salzburg-kapuzinerberg
    name: Kapuzinerberg
    category: nature
    kind: hill
    lat: 47.8025
    lon: 13.0480
    wide: true
    address: Stefan-Zweig-Weg
    visitMinutes: 75
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      An archway on Linzer Gasse opens on to a steep lane of wayside chapels, climbing in ten
      minutes to a Capuchin friary. The bastion just below it faces the old town across the river
      and catches the evening light. Few visitors go further, but forest paths continue past the
      villa where Stefan Zweig lived to a little fort at the summit. Wear proper shoes.
  - id: salzburg-nonnberg-abbey
    name: Nonnberg Abbey
    localName: Stift Nonnberg
    category: history
    kind: church
    lat: 47.7961
    lon: 13.0517
    address: Nonnberggasse 2
    visitMinutes: 30
    popularity: 2
    paid: false
    hours: 'Mo-Su 07:00-18:00'
    stepFree: none
    website: https://www.nonnberg.at
    description: >-
      Nuns have lived on this ledge below the fortress without a break since the early eighth
      century. Maria von Trapp was a candidate here before she was sent off as a governess, and the
      gate appears in the film. Only the churchyard and dark Gothic church are open. Bring coins to
      light the twelfth-century frescoes of saints tucked beneath the nuns' choir.
  - id: salzburg-haus-der-natur
    name: Haus der Natur
    category: family
    kind: science
    lat: 47.8017
    lon: 13.0393
    address: Museumsplatz 5
    visitMinutes: 150
    popularity: 3
    paid: true
    price: 14
    hours: 'Mo-Su 09:00-17:00; Dec 25 off'
    stepFree: full
    website: https://www.hausdernatur.at
    description: >-
      Salzburg gets a lot of rain, and this is where its families go. A former convent has been
      packed with an aquarium, a live reptile house, dinosaurs and halls on space and the human
      body. In the science centre children can lift weights with levers, drive turbines and walk
      inside a giant violin to feel it vibrate. The layout is a maze, so pick up a plan.
    highlights:
      - The coral reef tank
      - The acoustics experiments
    tips:
      - Some older displays are labelled only in German.
  - id: salzburg-grunmarkt
    name: Grünmarkt
    aliases:
      - Green Market
    category: food
    kind: market
    lat: 47.7995
    lon: 13.0430
    address: Universitätsplatz
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Fr 07:00-18:00; Sa 06:00-15:00'
    stepFree: full
    description: >-
      Directly behind Mozart's birthplace, stalls stand in front of the bulging white façade of the
      Collegiate Church. They sell mountain cheese, smoked ham, fruit and pretzels as big as a
      plate, in flavours from plain salt to chocolate. The sausage stands make the cheapest hot
      lunch in the old town. On Saturdays more farmers come in and the market spreads into the
      neighbouring lanes.
    highlights:
      - Käsekrainer sausage with fresh horseradish
      - The bare white interior of the Collegiate Church
    tips:
      - Bring cash for the smaller stalls.
  - id: salzburg-schranne-market
    name: Schranne Market
    localName: Schrannenmarkt
    category: food
    kind: market
    lat: 47.8062
    lon: 13.0435
    address: Mirabellplatz
    visitMinutes: 50
    popularity: 2
    paid: false
    hours: 'Th 05:00-13:00'
    stepFree: full
    description: >-
      Every Thursday since 1906, farmers from the surrounding countryside have set up around St
      Andrew's Church, opposite Mirabell Palace. With well over a hundred stalls it is one of
      Austria's largest weekly markets, and the customers are nearly all local. Look for lake fish,
      dumplings, farmhouse bread and schnapps, and join the queue for fried chicken, which people
      here consider a reasonable breakfast.
  - id: salzburg-augustiner-brewery
    name: Augustiner Brewery
    localName: Augustiner Bräustübl
    category: nightlife
    kind: bars
    lat: 47.8053
    lon: 13.0339
    address: Lindhofstraße 7, Mülln
    visitMinutes: 100
    popularity: 4
    paid: false
    hours: 'Mo-Fr 15:00-23:00; Sa,Su 14:30-23:00'
    evening: true
    stepFree: partial
    website: https://www.augustinerbier.at
    description: >-
      Monks began brewing at Mülln in 1621, and the beer is still drawn from wooden barrels. Take a
      stoneware mug from the shelf, rinse it at the fountain, pay the cashier and hand it over to
      be filled. Then find a place in one of the panelled halls or the huge chestnut garden. A
      corridor of stalls sells roast pork, radishes and pretzels.
    highlights:
      - Märzen straight from the barrel
      - The beer garden
    tips:
      - Bring cash; you may also bring your own food.
