id: prague
name: Prague
countryCode: CZ
lat: 50.0870
lon: 14.4207
timeZone: Europe/Prague
summary: A Gothic and baroque capital that came through the wars almost whole, small enough to walk and never far from good beer.
signatureId: prague-charles-bridge
roomPrices: { backpacker: 1300, comfort: 3000, luxury: 8000 }
districts:
  - { name: Old Town, lat: 50.0865, lon: 14.4210 }
  - { name: Malá Strana, lat: 50.0875, lon: 14.4040 }
  - { name: New Town, lat: 50.0790, lon: 14.4240 }
  - { name: Vinohrady, lat: 50.0755, lon: 14.4430 }
  - { name: Žižkov, lat: 50.0850, lon: 14.4530 }
  - { name: Karlín, lat: 50.0925, lon: 14.4500 }
  - { name: Holešovice, lat: 50.1020, lon: 14.4370 }
attractions:
  - id: prague-charles-bridge
    name: Charles Bridge
    localName: Karlův most
    category: architecture
    kind: bridge
    lat: 50.0865
    lon: 14.4114
    address: Karlův most
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Begun for Charles IV in 1357, this was Prague's only bridge over the Vltava until the
      nineteenth century. It runs for half a kilometre between Gothic gate towers, past thirty
      blackened groups of saints, with the castle rising ahead. By late morning it is a slow
      shuffle among portrait artists and jazz bands. At dawn, or late at night, it lives up to its
      reputation.
    highlights:
      - The statue of St John of Nepomuk
      - The carved front of the Old Town Bridge Tower
    tips:
      - Cross before 08:00 to have room, and mind your pockets in the crowd.
  - id: prague-prague-castle
    name: Prague Castle
    localName: Pražský hrad
    aliases:
      - St Vitus Cathedral
      - Golden Lane
    category: history
    kind: castle
    lat: 50.0905
    lon: 14.4003
    address: Hradčany
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 450
    hours: 'Apr-Oct Mo-Su 09:00-17:00; Nov-Mar Mo-Su 09:00-16:00; Dec 24 off'
    stepFree: partial
    website: https://www.hrad.cz
    description: >-
      The seat of Bohemian kings and Czech presidents is a walled town in itself, with St Vitus
      Cathedral rising from the middle courtyard. One ticket covers the cathedral, the Old Royal
      Palace with its hall big enough for jousting, the Romanesque basilica of St George and the
      tiny houses of Golden Lane, where Kafka wrote for a winter. The courtyards are free and stay
      open until late.
    highlights:
      - Mucha's window and the St Wenceslas Chapel in the cathedral
      - Vladislav Hall
      - Golden Lane
    tips:
      - Take tram 22 up to Pražský hrad and walk down afterwards.
      - On Sundays the cathedral opens to sightseers at noon.
    wikidata: Q193369
  - id: prague-old-town-square
    name: Old Town Square
    localName: Staroměstské náměstí
    category: architecture
    kind: square
    lat: 50.0875
    lon: 14.4214
    address: Staroměstské náměstí
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Prague's marketplace since the Middle Ages is ringed by painted houses, with the spiky twin
      towers of the Týn Church looming over one side and baroque St Nicholas in a corner. The
      reformer Jan Hus has a huge bronze memorial, and 27 crosses in the paving mark where the
      leaders of the Bohemian revolt were executed in 1621. Markets fill it at Easter and
      Christmas.
    highlights:
      - The Týn Church, entered through an arcade
      - The Jan Hus Memorial
    tips:
      - The terrace cafés charge far more than those a few streets away.
    wikidata: Q421678
  - id: prague-astronomical-clock
    name: Astronomical Clock
    localName: Pražský orloj
    category: history
    kind: tower
    lat: 50.0870
    lon: 14.4207
    address: Staroměstské náměstí 1
    visitMinutes: 20
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    website: https://prague.eu
    description: >-
      The clock on the Old Town Hall dates from 1410 and still shows the positions of the sun and
      moon along with old Bohemian time. On each daytime hour a skeleton tolls a bell, twelve
      apostles file past two windows and a cock crows. The show lasts under a minute and can
      underwhelm; the dial repays a longer look once the crowd has gone.
    highlights:
      - The procession of the apostles
      - The calendar dial of the months
    tips:
      - Arrive ten minutes before the hour.
      - The tower above has a lift and a fine view, on a paid ticket.
    wikidata: Q729370
  - id: prague-jewish-quarter
    name: Jewish Museum and Old Jewish Cemetery
    localName: Židovské muzeum v Praze
    aliases:
      - Jewish Quarter
      - Josefov
    category: history
    kind: synagogue
    lat: 50.0897
    lon: 14.4175
    address: Široká 3, Josefov
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 600
    hours: 'Apr-Oct Su-Fr 09:00-18:00; Nov-Mar Su-Fr 09:00-16:30'
    stepFree: partial
    website: https://www.jewishmuseum.cz
    description: >-
      Most of the ghetto was cleared around 1900, leaving a handful of synagogues and a cemetery
      where some 12,000 gravestones lean over many layers of burials. One ticket links them. The
      walls of the Pinkas Synagogue are inscribed with the names of nearly 80,000 Czech Jews killed
      in the Holocaust, while the Gothic Old-New Synagogue has been a place of worship since about
      1270.
    highlights:
      - The Old Jewish Cemetery
      - Children's drawings from Terezín
      - The gilded Spanish Synagogue
    tips:
      - Everything closes on Saturdays and Jewish holidays.
      - Start at the Pinkas Synagogue, which leads into the cemetery.
  - id: prague-st-nicholas-church
    name: St Nicholas Church
    localName: Kostel svatého Mikuláše
    category: architecture
    kind: church
    lat: 50.0880
    lon: 14.4032
    address: Malostranské náměstí
    visitMinutes: 30
    popularity: 4
    paid: true
    price: 150
    hours: 'Mo-Su 09:00-17:00'
    stepFree: partial
    website: https://www.stnicholas.cz
    description: >-
      The green dome above Malá Strana belongs to the Jesuits' showpiece, built by the
      Dientzenhofers, father and son, in the first half of the eighteenth century. Inside, the
      walls ripple in pink and green imitation marble, giant bishops lean from the piers and a
      single fresco covers the whole nave ceiling. Mozart played the organ. If you see one baroque
      interior in Prague, this should be it.
    highlights:
      - The ceiling fresco of St Nicholas
      - The four Church Fathers beneath the dome
    tips:
      - Do not confuse it with the smaller St Nicholas on Old Town Square.
  - id: prague-lennon-wall
    name: Lennon Wall
    localName: Lennonova zeď
    category: history
    kind: monument
    lat: 50.0862
    lon: 14.4068
    address: Velkopřevorské náměstí
    visitMinutes: 15
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      After John Lennon was shot in 1980, young Czechs began painting his face and lyrics on a
      garden wall belonging to the Knights of Malta. The communist police painted them out, and
      they kept coming back. What you see now is a bright, constantly changing layer of murals and
      messages. It takes a few minutes, on a pretty detour from Charles Bridge to Kampa.
    highlights:
      - The portrait of Lennon
      - The mill wheel on the Čertovka stream nearby
    tips:
      - Spray paint is forbidden; write only in the marked areas.
  - id: prague-kampa
    name: Kampa Island
    localName: Kampa
    category: nature
    kind: park
    lat: 50.0845
    lon: 14.4080
    wide: true
    address: Na Kampě, Malá Strana
    visitMinutes: 40
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      A millstream called the Čertovka cuts this sliver of Malá Strana off from the bank. Steps
      lead down from Charles Bridge to an oval square of old potters' houses, and beyond it is a
      riverside lawn where people lie about with a view of the Old Town. David Černý's giant
      crawling bronze babies guard a modern art museum in a converted mill.
    highlights:
      - The bronze babies
      - Charles Bridge from water level
    tips:
      - Bring a picnic; it is the nearest quiet grass to the bridge.
  - id: prague-petrin-tower
    name: Petřín Lookout Tower
    localName: Petřínská rozhledna
    aliases:
      - Petřín Hill
    category: viewpoints
    kind: tower
    lat: 50.0835
    lon: 14.3951
    address: Petřínské sady
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 250
    hours: 'Apr-Sep Mo-Su 09:00-19:30; Oct-Mar Mo-Su 10:00-18:00'
    stepFree: partial
    website: https://prague.eu
    description: >-
      Members of a Czech hiking club came home from Paris in 1889 wanting an Eiffel Tower, and two
      years later had this small cousin on top of a wooded hill. Its 299 steps give the best view
      of the castle and the bridges together. Around it are a rose garden and a mirror maze, and
      paths wind down through orchards that blossom in April.
    highlights:
      - The castle from the top gallery
      - The orchards above Malá Strana
    tips:
      - Check that the funicular is running; the walk from Strahov is nearly level.
  - id: prague-strahov-monastery
    name: Strahov Monastery Library
    localName: Strahovský klášter
    category: history
    kind: library
    lat: 50.0860
    lon: 14.3893
    address: Strahovské nádvoří 1
    visitMinutes: 45
    popularity: 4
    paid: true
    price: 190
    hours: 'Mo-Su 09:00-17:00; Dec 24,Dec 25 off'
    stepFree: none
    website: https://www.strahovskyklaster.cz
    description: >-
      Premonstratensian canons have lived on this hill since the 1140s, and their two library halls
      are among the loveliest anywhere. One is low and stuccoed, with a row of globes; the other
      has walnut shelves climbing to a painted ceiling. An ordinary ticket lets you look only from
      the doorways. The corridor between holds a cabinet of dried sea creatures and other
      curiosities.
    highlights:
      - The Theological Hall
      - The Philosophical Hall
      - The city view below the monastery garden
    tips:
      - The monastery brewery across the courtyard is good for lunch.
    wikidata: Q969482
  - id: prague-wenceslas-square
    name: Wenceslas Square
    localName: Václavské náměstí
    category: history
    kind: square
    lat: 50.0815
    lon: 14.4272
    wide: true
    address: Václavské náměstí
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      More boulevard than square, the former horse market slopes for 750 metres up to the statue of
      St Wenceslas. Czechs gather here when history turns: for independence in 1918, against Soviet
      tanks in 1968 and in the Velvet Revolution of 1989. Today it is a shopping street, a little
      seedy after dark, with fine art nouveau hotels and a maze of old arcades on either side.
    highlights:
      - The memorial to Jan Palach
      - The upside-down horse in the Lucerna arcade
    tips:
      - Work on a new tram line may fence off the upper end.
    wikidata: Q847613
  - id: prague-national-museum
    name: National Museum
    localName: Národní muzeum
    category: museums
    kind: museum
    lat: 50.0790
    lon: 14.4308
    address: Václavské náměstí 68
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 360
    hours: 'Mo-Su 10:00-18:00'
    stepFree: full
    website: https://www.nm.cz
    description: >-
      The domed palace at the top of Wenceslas Square was built in the 1880s as a statement of
      Czech pride, and its marble staircase and Pantheon of national figures outshine many of the
      exhibits. Those run from minerals in their original cabinets to a fin whale skeleton. A
      tunnel leads to the former communist parliament next door, which covers the twentieth
      century.
    highlights:
      - The main staircase
      - The view from the dome
      - The fin whale
    tips:
      - One ticket covers both buildings.
    wikidata: Q188112
  - id: prague-municipal-house
    name: Municipal House
    localName: Obecní dům
    category: architecture
    kind: building
    lat: 50.0876
    lon: 14.4282
    address: Náměstí Republiky 5
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 320
    hours: 'Mo-Su 10:00-19:00'
    stepFree: full
    website: https://www.obecnidum.cz
    description: >-
      The leading Czech artists of the day all worked on this art nouveau concert hall and civic
      palace, opened in 1912 beside the Gothic Powder Tower. Czechoslovak independence was
      proclaimed here six years later. A guided tour takes in the glass-roofed Smetana Hall and a
      string of salons, ending with one designed entirely by Alphonse Mucha. The café can be seen
      for the price of a coffee.
    highlights:
      - Mucha's Mayor's Hall
      - Smetana Hall
      - The tiled basement beer hall
    tips:
      - Tour times vary from day to day, so book ahead.
    wikidata: Q2334312
  - id: prague-klementinum
    name: Klementinum
    aliases:
      - Clementinum
    category: history
    kind: library
    lat: 50.0867
    lon: 14.4163
    address: Mariánské náměstí 5
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 380
    hours: 'Mo-Su 09:00-18:00'
    stepFree: none
    website: https://prague.eu
    description: >-
      The Jesuits' vast college beside Charles Bridge is now the National Library, and a guided
      tour climbs through its oldest corner. You look into the frescoed baroque library from its
      threshold, see the room where noon was fixed by a ray of sun, and end on the gallery of the
      Astronomical Tower. Weather has been recorded here every day since 1775.
    highlights:
      - The Baroque Library Hall
      - Old Town roofs from the tower
    tips:
      - Groups are small and sell out; there are about 170 steep steps.
  - id: prague-vysehrad
    name: Vyšehrad
    category: history
    kind: castle
    lat: 50.0644
    lon: 14.4190
    wide: true
    address: V Pevnosti 5b
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.praha-vysehrad.cz
    description: >-
      Prague's second castle, on a cliff south of the centre, is where legend has Princess Libuše
      foretelling the city's glory. Little of the medieval stronghold is left inside the brick
      ramparts, which now enclose a quiet park, a Romanesque rotunda and a twin-spired basilica
      painted in art nouveau patterns. Dvořák, Smetana and Mucha lie in the cemetery. The walk
      along the walls looks far up the Vltava.
    highlights:
      - The rampart walk
      - The national cemetery
      - The Rotunda of St Martin
    tips:
      - It is ten minutes on foot from Vyšehrad metro; the cemetery closes around dusk.
    wikidata: Q616334
  - id: prague-dancing-house
    name: Dancing House
    localName: Tančící dům
    category: architecture
    kind: building
    lat: 50.0755
    lon: 14.4142
    address: Jiráskovo náměstí 6
    visitMinutes: 20
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Vlado Milunić and Frank Gehry filled a wartime bomb site on the embankment with a glass tower
      that seems to lean into the arms of a concrete one. Nicknamed Fred and Ginger, it caused a
      row when it was finished in 1996 and is now a much-loved oddity. It holds a hotel and
      offices, so the sight is the outside, plus a small roof terrace.
    highlights:
      - The view from the end of Jirásek Bridge
      - The tangled metal crown
    tips:
      - The terrace asks for a small fee or the purchase of a drink.
  - id: prague-letna-park
    name: Letná Park
    localName: Letenské sady
    category: viewpoints
    kind: park
    lat: 50.0947
    lon: 14.4160
    wide: true
    address: Letenské sady
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      From this bluff north of the Old Town you get the well-known picture of Prague's bridges
      lined up one behind another. A giant red metronome stands on the plinth of what was Europe's
      largest Stalin monument, blown up in 1962, and skateboarders have the terrace around it. At
      the eastern end a beer garden sets out long tables under chestnut trees in the warmer months.
    highlights:
      - The bridges from the Hanavský Pavilion
      - The beer garden
    tips:
      - Take a tram to Chotkovy sady to avoid the steps from the river.
  - id: prague-wallenstein-garden
    name: Wallenstein Garden
    localName: Valdštejnská zahrada
    category: nature
    kind: garden
    lat: 50.0900
    lon: 14.4078
    address: Letenská, Malá Strana
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Apr-Oct Mo-Fr 07:00-19:00; Apr-Oct Sa,Su 09:00-19:00'
    stepFree: full
    website: https://www.senat.cz
    description: >-
      General Albrecht von Wallenstein pulled down a whole neighbourhood in the 1620s for a palace
      to rival the emperor's, and the Czech Senate now sits in it. Behind high walls his garden has
      clipped hedges, a carp pond, wandering peacocks and a frescoed loggia three arches wide.
      Strangest is a long grey wall of artificial stalactites, in which people hunt for hidden
      faces.
    highlights:
      - The dripstone wall
      - The loggia and its avenue of bronzes
    tips:
      - The gate is beside Malostranská metro; the garden closes from November to March.
  - id: prague-naplavka-market
    name: Náplavka Farmers' Market
    localName: Farmářské tržiště Náplavka
    category: food
    kind: market
    lat: 50.0700
    lon: 14.4143
    wide: true
    address: Rašínovo nábřeží
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Feb-Dec Sa 08:00-14:00'
    stepFree: partial
    website: https://www.farmarsketrziste.cz
    description: >-
      On Saturday mornings growers and bakers set up along the cobbled quay below Vyšehrad, and
      much of Prague comes down for breakfast. Look for koláče filled with poppy seed or plum,
      grilled sausages, goat's cheese and Moravian wine by the glass. People eat with their legs
      dangling over the river. On summer evenings the same quay becomes a string of bars on barges.
    highlights:
      - Freshly baked koláče
      - The round-windowed vaults in the embankment wall
    tips:
      - Come before 11:00, while there is still room to move.
  - id: prague-manifesto-market
    name: Manifesto Market Anděl
    category: food
    kind: restaurants
    lat: 50.0700
    lon: 14.4060
    address: Ostrovského 34, Smíchov
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Su 11:00-22:00'
    website: https://www.manifestomarket.com
    description: >-
      A dozen or so kitchens and a couple of bars share an open-air yard near Anděl metro, with
      decking around a shallow pool. The cooking is international, from tacos and Brazilian grills
      to Korean chicken, which makes it useful after several days of pork and dumplings or for a
      group that cannot agree. Prices are above those of a pub, and payment is by card.
  - id: prague-holesovice-market
    name: Holešovice Market
    localName: Holešovická tržnice
    category: food
    kind: market
    lat: 50.0990
    lon: 14.4455
    address: Bubenské nábřeží 13
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Fr 08:00-17:00; Sa 08:00-14:00'
    website: https://www.holesovickatrznice.cz
    description: >-
      Two bronze bulls at the gate recall that these halls were the city slaughterhouse until the
      1980s. Hall 22 now holds Prague's main indoor farmers' market, piled with apples, cabbages,
      smoked meat and eggs at local prices. Around it the sprawling site is slowly filling with
      bakeries, Vietnamese canteens and a contemporary circus. Mornings from Wednesday to Saturday
      are the liveliest time to come.
  - id: prague-dlouha-street
    name: Dlouhá Street
    localName: Dlouhá
    category: nightlife
    kind: bars
    lat: 50.0904
    lon: 14.4250
    wide: true
    address: Dlouhá, Old Town
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-03:00'
    evening: true
    stepFree: partial
    description: >-
      Running north-east from Old Town Square, Long Street packs beer halls, cocktail bars and
      clubs into a few hundred metres. Begin with unpasteurised Pilsner from the tank and a plate
      of fried cheese, then try the mixed drinks in the side streets or a gig at Roxy, a club in an
      old cinema. Weekends bring stag parties, and weeknights are more pleasant.
    highlights:
      - Tank Pilsner with a thick head of foam
      - Club nights at Roxy
    tips:
      - Reserve for dinner, and keep quiet outdoors after 22:00.
  - id: prague-zizkov-pubs
    name: Žižkov Pubs
    localName: Žižkov
    category: nightlife
    kind: bars
    lat: 50.0835
    lon: 14.4510
    wide: true
    address: Bořivojova, Žižkov
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: 'Mo-Su 18:00-01:00'
    evening: true
    description: >-
      This hilly former workers' district likes to claim more pubs per head than anywhere in
      Europe, and Bořivojova street alone makes the boast believable. Expect wooden tables, table
      football, pickled sausages and beer at well under Old Town prices, tallied on a slip of
      paper. Palác Akropolis has live music most nights. Overhead stands the television tower, with
      giant babies crawling up it.
